<app-page-header heading="Extract Audio" />
<ion-content>
  <div class="column">
    <app-file-heading [name]="source().fileName" [facts]="source().media | mediaFacts" />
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
      <div class="group">
        <app-choice legend="Format" [choices]="formats" [control]="form.controls.format" />
        <p class="soft">{{ format()?.hint ?? 'The sound as it is in the video: fastest, and nothing is lost' }}</p>
      </div>
      @if (takesBitrate()) {
        <div>
          <h3 class="label">Bitrate, kbps</h3>
          <ion-range
            aria-label="Bitrate"
            data-testid="bitrate"
            [min]="128"
            [max]="320"
            [step]="64"
            [snaps]="true"
            [formControl]="form.controls.bitrateKbps"
          />
          <div class="marks counter" aria-hidden="true">
            @for (kbps of bitrates; track kbps) {
              <span [class.soft]="kbps !== choices().bitrateKbps">{{ kbps }}</span>
            }
          </div>
        </div>
      }
    }
  </div>
</ion-content>
<app-start-bar
  action="Extract audio"
  [plan]="job.plan()"
  [failure]="job.failure()"
  [disabled]="job.starting() || !!times()?.invalid()"
  (started)="job.start()"
/>
