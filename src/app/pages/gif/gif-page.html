<app-page-header heading="Make GIF" />
<ion-content>
  <div class="column tight">
    <section class="group" aria-label="Range">
      <div class="window">
        @if (player.failure(); as failure) {
          <app-notice [failure]="failure" testId="preview-failure" />
        } @else {
          <app-picture-view [picture]="picture()" />
        }
        <app-filmstrip [frames]="frames()" [view]="rules().bounds" [kept]="range()" />
        <app-trim-slider [range]="range()" [rules]="rules()" (moved)="range.set($event.range)" />
        <app-transport
          [playing]="player.playing()"
          [positionUs]="player.positionUs()"
          [durationUs]="player.durationUs()"
          (toggled)="player.toggle()"
        >
          <span class="label">15 s at most</span>
        </app-transport>
      </div>
      <app-trim-fields [(range)]="range" [rules]="rules()" />
    </section>
    <app-choice legend="Width, px" [choices]="widths" [control]="form.controls.width" />
    <app-choice legend="Frames a second" [choices]="rates" [control]="form.controls.fps" />
  </div>
</ion-content>
<app-start-bar action="Make GIF" [job]="job" [disabled]="!!times()?.invalid()" />
