import { Component, computed, input } from '@angular/core';
import { formatBytes } from '../formats/file-size';
import { SourceMedia } from '../model/records';
import { formatTimecode } from '../time/timecode';
import { FileHeading } from './file-heading';

/** Heads a tool's screen in place of one file's name, when it has several. */
@Component({
  selector: 'app-sources-heading',
  imports: [FileHeading],
  template: `
    <app-file-heading [name]="sources().length + ' files'" [facts]="facts()" />
    <p class="soft">
      @for (source of sources(); track source.id) {
        <bdi>{{ source.fileName }}</bdi>{{ $last ? '' : ', ' }}
      }
    </p>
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
  protected readonly facts = computed(() => {
    const total = (key: 'durationUs' | 'sizeBytes') => this.sources().reduce((sum, { media }) => sum + media[key], 0);
    return `${formatTimecode(total('durationUs'))} · ${formatBytes(total('sizeBytes'))}`;
  });
}
