import { Component, input, Signal } from '@angular/core';
import { Failure } from '../model/failure';
import { Notice } from './notice';
import { PictureView, ShownPicture } from './picture-view';
import { ScrubArea } from './scrub-area';
import { Transport } from './transport';

export interface Playable {
  readonly playing: Signal<boolean>;
  readonly positionUs: Signal<number>;
  readonly durationUs: Signal<number>;
  readonly failure: Signal<Failure | null>;
  toggle(): void;
  seek(us: number): void;
}

/** A picture with its play key and a bar to seek on. */
@Component({
  selector: 'app-video-window',
  imports: [Notice, PictureView, ScrubArea, Transport],
  host: { class: 'window' },
  template: `
    @let deck = player();
    @if (deck.failure(); as failure) {
      <app-notice [failure]="failure" testId="preview-failure" />
    } @else {
      <app-picture-view [picture]="picture()" />
    }
    <app-transport
      [playing]="deck.playing()"
      [positionUs]="deck.positionUs()"
      [durationUs]="deck.durationUs()"
      [compact]="true"
      (toggled)="deck.toggle()"
    >
      <app-scrub-area
        data-testid="seek"
        [positionUs]="deck.positionUs()"
        [durationUs]="deck.durationUs()"
        (moved)="deck.seek($event)"
      >
        <div class="bar"><div [style.width.%]="(100 * deck.positionUs()) / deck.durationUs()"></div></div>
      </app-scrub-area>
    </app-transport>
  `,
  styles: `
    app-picture-view {
      flex: 1 0 var(--picture-height, clamp(120px, 22vh, 360px));
    }
    app-scrub-area {
      --playhead-inset: 12px;
      flex: 1;
      margin-inline: 4px;
    }
    .bar {
      align-self: center;
      background: var(--edge);
    }
    .bar div {
      height: 4px;
      background: var(--signal);
    }
  `,
})
export class VideoWindow {
  readonly player = input.required<Playable>();
  readonly picture = input.required<ShownPicture | null>();
}
