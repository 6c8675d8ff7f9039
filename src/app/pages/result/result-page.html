<app-page-header heading="Result" back="/home/exports">
  <ion-button data-testid="done" (click)="navigation.navigateRoot('/home/tools')">Done</ion-button>
</app-page-header>
@if (output(); as output) {
  <ion-content>
    <div class="column" data-testid="result">
      <app-file-heading [name]="output.name" [facts]="output.media | mediaFacts: output.format" />
      @if (output.sourceCutShort) {
        <app-notice>The source was cut short. This is all of it that plays.</app-notice>
      }
      @if (file.error()) {
        <app-notice [failure]="{ code: 'source-gone' }" />
      } @else if (player.failure(); as failure) {
        <app-notice [failure]="failure" />
      }
      <div class="window">
        <app-scrub-area
          [positionUs]="player.positionUs()"
          [durationUs]="output.media.durationUs"
          (moved)="player.seek($event)"
        >
          <app-waveform [levels]="levels()" [count]="bars" />
        </app-scrub-area>
        <app-transport
          [playing]="player.playing()"
          [positionUs]="player.positionUs()"
          [durationUs]="output.media.durationUs"
          (toggled)="player.toggle()"
        />
      </div>
    </div>
  </ion-content>
  <app-action-bar>
    <div class="keys">
      <button class="key" data-testid="share" (click)="actions.share([output])">
        <ion-icon [icon]="icons.shareSocialSharp" aria-hidden="true" /> Share
      </button>
      <button class="key danger" data-testid="delete" (click)="delete(output)">
        <ion-icon [icon]="icons.trashSharp" aria-hidden="true" /> Delete
      </button>
    </div>
    <button class="key main" data-testid="save-to-files" (click)="actions.saveToFiles([output])">
      <ion-icon [icon]="icons.downloadSharp" aria-hidden="true" /> Save to Files
    </button>
  </app-action-bar>
}
