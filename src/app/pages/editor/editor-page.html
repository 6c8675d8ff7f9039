<app-page-header heading="Edit">
  <app-undo-keys [of]="session" />
</app-page-header>
@let view = zoom.view();
@let wholeUs = whole().endUs - whole().startUs;
<div class="window stage" [class.cropping]="cropping()">
  @if (player.failure(); as failure) {
    <app-notice [failure]="failure" testId="preview-failure" />
  } @else {
    <app-picture-view [picture]="picture()">
      @if (cropping()) {
        <app-crop-overlay
          [rect]="crop()"
          [keepsShape]="shape() !== 'free'"
          (changed)="previewCrop($event)"
          (released)="session.settle()"
        />
      }
    </app-picture-view>
  }
</div>
<ion-content>
  <div class="window deck" [hidden]="cropping()">
    <app-transport
      [playing]="player.playing()"
      [positionUs]="player.sourceUs() - whole().startUs"
      [durationUs]="wholeUs"
      (toggled)="player.toggle()"
    >
      <button class="key" data-testid="frame-back" aria-label="Previous frame" (click)="stepPlayhead(-1)">
        <ion-icon [icon]="icons.chevronBackSharp" aria-hidden="true" />
      </button>
      <button class="key" data-testid="frame-forward" aria-label="Next frame" (click)="stepPlayhead(1)">
        <ion-icon [icon]="icons.chevronForwardSharp" aria-hidden="true" />
      </button>
    </app-transport>
    <div class="row strip">
      <button
        class="key"
        data-testid="zoom-out"
        aria-label="Zoom out"
        [disabled]="!zoom.canZoomOut()"
        (click)="zoom.by(-1)"
      >
        <ion-icon [icon]="icons.removeSharp" aria-hidden="true" />
      </button>
      <div class="grow">
        <app-scrub-area
          data-testid="scrubber"
          [positionUs]="player.sourceUs() - view.startUs"
          [durationUs]="view.endUs - view.startUs"
          [stepUs]="frameUs()"
          (moved)="scrubTo(view.startUs + $event)"
        >
          <app-filmstrip [frames]="frames()" [view]="view" [kept]="range()" />
        </app-scrub-area>
        <app-trim-slider
          [range]="range()"
          [rules]="rules()"
          [view]="view"
          (moved)="previewTrim($event.range, $event.handle)"
          (released)="session.settle()"
        />
      </div>
      <button
        class="key"
        data-testid="zoom-in"
        aria-label="Zoom in"
        [disabled]="!zoom.canZoomIn()"
        (click)="zoom.by(1)"
      >
        <ion-icon [icon]="icons.addSharp" aria-hidden="true" />
      </button>
    </div>
  </div>
  <div class="column tight">
    <app-edit-keys [edits]="edits()" [(cropping)]="cropping" (changed)="change($event)" />
    @if (reversesLong()) {
      <app-notice>Reversing more than a minute takes a while, and uses more memory.</app-notice>
    }
    @if (cropping()) {
      <app-crop-keys [rect]="crop()" [picture]="shownSize()" [(shape)]="shape" (changed)="changeCrop($event)" />
    }
    <section class="group" aria-label="Trim">
      <app-trim-fields
        [range]="range()"
        [rules]="rules()"
        (rangeChange)="previewTrim($event)"
        (focusout)="session.settle()"
      />
      <app-trim-steps (stepped)="stepHandle($event.handle, $event.frames)" (placed)="handleToPlayhead($event)" />
    </section>
    <div>
      <div class="row">
        <h2 class="label grow">Speed</h2>
        <span class="counter" data-testid="speed-value"
          >{{ edits().speed }}×
          <span class="soft">· lasts {{ player.durationUs() | timecode: 'milliseconds' }}</span></span
        >
      </div>
      <ion-range
        aria-label="Speed"
        data-testid="speed"
        [min]="speeds.min"
        [max]="speeds.max"
        [step]="speeds.step"
        [snaps]="true"
        [value]="edits().speed"
        (ionInput)="previewSpeed($event)"
        (ionChange)="previewSpeed($event); session.settle()"
      />
    </div>
    <section class="group" aria-label="Sound">
      <h2 class="label">Sound</h2>
      <div class="keys modes">
        @for (mode of audioModes; track mode) {
          <button
            class="key"
            [attr.data-testid]="'audio-' + mode"
            [attr.aria-pressed]="edits().audio === mode"
            (click)="change({ audio: mode })"
          >
            {{ mode }}
          </button>
        }
      </div>
    </section>
  </div>
</ion-content>
<app-project-bar
  [name]="session.suggestedName()"
  [saving]="session.saving()"
  [disabled]="!!times()?.invalid()"
  (saved)="session.save($event)"
  (exported)="session.export()"
/>
