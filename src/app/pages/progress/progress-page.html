@if (job(); as job) {
  @let stopped = job.status === 'failed' || job.status === 'cancelled';
  <app-page-header [heading]="tools[job.tool].title" />
  <ion-content>
    <div class="column">
      @if (job.failure; as failure) {
        <app-notice [failure]="failure" />
      }
      <div class="window">
        <p class="label" role="status" data-testid="status">{{ job.status | jobStatus }}</p>
        <app-reels [done]="job.progress" [turning]="job.status === 'running'" />
        <p
          class="percent"
          role="progressbar"
          aria-label="Export"
          data-testid="percent"
          [class.soft]="stopped"
          [attr.aria-valuenow]="(job.progress * 100).toFixed()"
        >
          {{ job.progress | percent }}
        </p>
        <h2 class="file-name">{{ job.name }}</h2>
        <dl>
          <div>
            <dt class="label">Elapsed</dt>
            <dd class="counter" data-testid="elapsed">{{ elapsedUs() | timecode }}</dd>
          </div>
          @if (!stopped) {
            @let left = leftUs();
            <div>
              <dt class="label">Time left</dt>
              <dd class="counter" data-testid="time-left">{{ left === null ? '–:––' : (left | timecode) }}</dd>
            </div>
          }
        </dl>
      </div>
    </div>
  </ion-content>
  <app-action-bar>
    @if (stopped) {
      <div class="keys">
        <button class="key" data-testid="dismiss" (click)="dismiss()">Close</button>
        @if (canRetry(job)) {
          <button class="key main" data-testid="retry" (click)="retry()">Retry</button>
        }
      </div>
    } @else {
      <p class="soft hint">Keep the app open until it is done.</p>
      <button class="key" data-testid="cancel" (click)="queue.cancel(job.id)">Cancel</button>
    }
  </app-action-bar>
}
