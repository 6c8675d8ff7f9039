<app-page-header heading="Queue">
  <ion-button data-testid="done" (click)="navigation.navigateRoot('/home/tools')">Done</ion-button>
</app-page-header>
<ion-content>
  @if (jobs().length > 0) {
    @let state = pending().length === 0 ? 'Finished' : queue.pausedBy() ? 'Paused' : 'Exporting';
    <div class="column">
      <div class="window">
        <div class="row">
          <p class="label grow" role="status" data-testid="status" [attr.data-state]="state">{{ state }}</p>
          <span class="counter soft">{{ done() | percent }}</span>
        </div>
        <h2 data-testid="tally">{{ jobs() | queueTally }}</h2>
        <progress aria-label="Queue" [value]="done()"></progress>
        @if (state === 'Exporting') {
          <p class="soft">Keep the app open until it is done.</p>
        }
      </div>
      @if (queue.pausedBy(); as failure) {
        <app-notice [failure]="failure">
          <button class="key" data-testid="resume" (click)="queue.resume()">Resume</button>
        </app-notice>
      }
      <div class="keys">
        @if (pending().length > 0) {
          <button class="key" data-testid="cancel-all" (click)="cancel(pending())">Cancel all</button>
        } @else if (retriable().length > 1) {
          <button class="key" data-testid="retry-all" (click)="retry(retriable())">Retry all</button>
        }
        <button class="key" data-testid="clear-ended" [disabled]="pending().length === jobs().length" (click)="clear()">
          Clear finished
        </button>
      </div>
      <div role="list">
        @for (job of jobs(); track job.id) {
          <app-job-row
            [job]="job"
            [made]="library.outputs.get(job.id)"
            (cancelled)="cancel([job])"
            (retried)="retry([job])"
          />
        }
      </div>
    </div>
  } @else {
    <app-empty-state [icon]="icons.listSharp" message="The queue is empty. Finished files are in Exports." />
  }
</ion-content>
@if (jobs().length > 0) {
  @let none = outputs().length === 0;
  <app-action-bar>
    <div class="keys">
      <button class="key" data-testid="share-all" [disabled]="none" (click)="actions.share(outputs())">
        <ion-icon [icon]="icons.shareSocialSharp" aria-hidden="true" /> Share all
      </button>
      <button class="key main" data-testid="save-all" [disabled]="none" (click)="actions.saveToFiles(outputs())">
        <ion-icon [icon]="icons.downloadSharp" aria-hidden="true" /> Save all
      </button>
    </div>
  </app-action-bar>
}
