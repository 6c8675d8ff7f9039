import { Component, computed, input } from '@angular/core';
import { formatBytes } from '../formats/file-size';
import { mediaFacts } from '../formats/media-facts';
import { SourceMedia } from '../model/records';
import { formatTimecode } from '../time/timecode';
import { FileHeading } from './file-heading';

/** Heads a tool's screen with its file, or its files. */
@Component({
  selector: 'app-sources-heading',
  imports: [FileHeading],
  template: `
    @if (sources().length > 1) {
      <app-file-heading [name]="sources().length + ' files'" [facts]="totals()" />
      <p class="soft">
        @for (source of sources(); track source.id) {
          <bdi>{{ source.fileName }}</bdi>{{ $last ? '' : ', ' }}
        }
      </p>
    } @else if (sources()[0]; as source) {
      <app-file-heading [name]="source.fileName" [facts]="facts(source.media)" />
    }
  `,
  styles: `
    p {
      display: -webkit-box;
      overflow: hidden;
      margin-top: 6px;
      overflow-wrap: anywhere;
      -webkit-box-orient: vertical;
      -webkit-line-clamp: 3;
    }
  `,
})
export class SourcesHeading {
  readonly sources = input.required<readonly SourceMedia[]>();
  protected readonly facts = mediaFacts;
  protected readonly totals = computed(() => {
    const total = (key: 'durationUs' | 'sizeBytes') => this.sources().reduce((sum, { media }) => sum + media[key], 0);
    return `${formatTimecode(total('durationUs'))} · ${formatBytes(total('sizeBytes'))}`;
  });
}
