<app-page-header heading="Result" back="/home/exports">
  <ion-button data-testid="done" (click)="navigation.navigateRoot('/home/tools')">Done</ion-button>
</app-page-header>
@if (output(); as output) {
  <ion-content>
    <div class="column" data-testid="result">
      <app-file-heading [name]="output.name" [facts]="output.media | mediaFacts: output.format">
        <button class="key" data-testid="rename" (click)="renaming.open(output)">Rename</button>
      </app-file-heading>
      @if (output.sourceCutShort) {
        <app-notice>The source was cut short. This is all of it that plays.</app-notice>
      }
      @if (file.error()) {
        <app-notice [failure]="{ code: 'source-gone' }" />
      } @else if (output.kind !== 'audio') {
        <app-video-window [player]="player" [picture]="picture()" />
      } @else {
        @if (player.failure(); as failure) {
          <app-notice [failure]="failure" testId="preview-failure" />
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
      }
    </div>
  </ion-content>
  <app-output-keys [file]="output" (deleted)="delete(output)">
    @if (output.kind !== 'audio') {
      <button class="key" data-testid="open-in-editor" aria-label="Open in Editor" (click)="edit(output)">
        <ion-icon [icon]="scissors" aria-hidden="true" /> Editor
      </button>
    }
  </app-output-keys>
  <app-rename-dialog #renaming (renamed)="actions.rename($event.file, $event.name)" />
}
