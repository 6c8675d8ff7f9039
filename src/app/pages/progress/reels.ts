import { Component, computed, input } from '@angular/core';

const HUB = 20;
const FULL = 52;

/** Tape winding from the left reel to the right. Only the hubs move, on the compositor, so a job loses no time to it. */
@Component({
  selector: 'app-reels',
  host: { 'aria-hidden': 'true', '[class.turning]': 'turning()' },
  template: `
    <svg viewBox="0 0 240 112">
      <circle cx="56" cy="56" [attr.r]="radii().left" fill="var(--window-dim)" />
      <circle cx="184" cy="56" [attr.r]="radii().right" fill="var(--signal)" />
      <path
        [attr.d]="'M56 ' + (55 + radii().left) + 'L184 ' + (55 + radii().right)"
        stroke="var(--signal)"
        stroke-width="2"
      />
    </svg>
    <i style="left: 38px"></i>
    <i style="left: 166px"></i>
  `,
  styles: `
    :host {
      position: relative;
      width: 240px;
      height: 112px;
    }
    i {
      position: absolute;
      top: 38px;
      box-sizing: border-box;
      width: 36px;
      height: 36px;
      border: 6px solid var(--window-ink);
      border-radius: 50%;
      background:
        radial-gradient(circle, var(--window) 7px, transparent 7.5px),
        repeating-conic-gradient(var(--window-ink) 0 20deg, var(--window) 0 60deg);
    }
    @media (prefers-reduced-motion: no-preference) {
      :host(.turning) i {
        animation: turn 2s steps(12) infinite;
      }
    }
    @keyframes turn {
      to {
        transform: rotate(-240deg);
      }
    }
  `,
})
export class Reels {
  readonly done = input.required<number>();
  readonly turning = input.required<boolean>();
  protected readonly radii = computed(() => {
    const radius = (share: number) => Math.sqrt(HUB ** 2 + share * (FULL ** 2 - HUB ** 2));
    return { left: radius(1 - this.done()), right: radius(this.done()) };
  });
}
