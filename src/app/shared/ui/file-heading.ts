import { Component, input } from '@angular/core';

/** A file's name over its facts, beside any key put inside. */
@Component({
  selector: 'app-file-heading',
  host: { class: 'row' },
  template: `
    <div class="grow">
      <h2 class="file-name" data-testid="file-name">{{ name() }}</h2>
      <p class="soft counter" data-testid="file-facts">{{ facts() }}</p>
    </div>
    <ng-content />
  `,
  styles: 'div { display: grid; gap: 2px; }',
})
export class FileHeading {
  readonly name = input.required<string>();
  readonly facts = input.required<string>();
}
