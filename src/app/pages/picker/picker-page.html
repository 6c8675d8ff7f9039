<app-page-header [heading]="tool().title" />
<ion-content>
  <div class="column">
    @for (refusal of refusals(); track $index) {
      <app-notice [failure]="refusal.failure" [subject]="refusal.name">
        @if (refusal.failure.code === 'denied') {
          <button class="key" data-testid="open-settings" (click)="photos?.openSettings()">Open Settings</button>
        }
      </app-notice>
    }
    @if (held()[0]; as clip) {
      <app-notice
        ><span
          ><bdi>{{ clip.fileName }}</bdi> is ready. Choose at least one more clip.</span
        ></app-notice
      >
    }
    <div class="window" aria-live="polite" role="group" tabindex="0">
      @if (prepared() !== null) {
        <ion-spinner name="lines-sharp" aria-hidden="true" />
        <h2>Preparing…</h2>
        <p class="counter" aria-live="off" data-testid="prepared">{{ prepared() | percent }}</p>
      } @else if (reading(); as name) {
        <ion-spinner name="lines-sharp" aria-hidden="true" />
        <h2>Reading</h2>
        <p class="file-name">{{ name }}</p>
      } @else {
        <ion-icon [icon]="tool().icon" aria-hidden="true" />
        <h2>{{ tool().takes === 'clips' ? 'Choose 2 to ' + limits.mergeClips + ' clips' : 'Choose a video' }}</h2>
        <p class="soft">
          MP4, MOV, M4V, MKV, WebM, AVI, FLV, TS, MPG, 3GP or GIF{{
            tool().takesAudioFiles ? ', or an audio file' : ''
          }}. Any size.
        </p>
        <p class="soft drop">Or drop files here.</p>
      }
    </div>
  </div>
</ion-content>
<app-action-bar>
  @if (tool().takes === 'batch') {
    <ion-toggle data-testid="select-several" justify="space-between" [formControl]="several">Select several</ion-toggle>
  }
  @if (prepared() !== null) {
    <button class="key" data-testid="cancel" (click)="preparing.abort()">Cancel</button>
  } @else {
    <div class="keys">
      <button class="key main" data-testid="pick-photos" [disabled]="!!reading()" (click)="pick('photos')">
        <ion-icon [icon]="icons.imagesSharp" aria-hidden="true" /> Photos
      </button>
      <button class="key main" data-testid="pick-files" [disabled]="!!reading()" (click)="pick('files')">
        <ion-icon [icon]="icons.folderOpenSharp" aria-hidden="true" /> Files
      </button>
    </div>
  }
</app-action-bar>
