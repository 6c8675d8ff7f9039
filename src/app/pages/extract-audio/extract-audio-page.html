<app-page-header heading="Extract Audio" />
<ion-content>
  <div class="column">
    <app-sources-heading [sources]="sources.records()" />
    @if (tracks().length > 0) {
      @let durationUs = source().media.durationUs;
      @let positionUs = range().startUs + player.positionUs();
      <section class="group" aria-label="Trim">
        <div class="window">
          <app-scrub-area
            [positionUs]="positionUs"
            [durationUs]="durationUs"
            (moved)="player.seek($event - range().startUs)"
          >
            <app-waveform
              [levels]="levels()"
              [count]="bars"
              [keptFrom]="range().startUs / durationUs"
              [keptTo]="range().endUs / durationUs"
            />
          </app-scrub-area>
          <app-trim-slider [range]="range()" [rules]="rules()" (moved)="range.set($event.range)" />
          <app-transport
            [playing]="player.playing()"
            [positionUs]="positionUs"
            [durationUs]="durationUs"
            (toggled)="player.toggle()"
          />
        </div>
        <app-trim-fields [(range)]="range" [rules]="rules()" />
      </section>
      @if (tracks().length > 1) {
        <app-choice
          class="wide"
          legend="Track"
          [choices]="tracks() | trackChoices"
          [control]="form.controls.audioTrack"
        />
      }
    }
    @if (several() || tracks().length > 0) {
      <div class="group">
        <app-choice legend="Format" [choices]="formats" [control]="form.controls.format" />
        <p class="soft">{{ format()?.hint ?? 'The sound as it is in the video: fastest, and nothing is lost' }}</p>
      </div>
      @if (takesBitrate()) {
        <app-bitrate-picker [kbps]="form.controls.bitrateKbps" [speech]="form.controls.speech" />
      }
      <app-label-fields [sources]="sources.records()" [fileTypes]="fileTypes()" (changed)="labels.set($event)" />
    }
  </div>
</ion-content>
<app-start-bar action="Extract audio" [job]="job" [disabled]="!!times()?.invalid()" />
