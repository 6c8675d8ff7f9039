import { Component, input } from '@angular/core';

@Component({
  selector: 'app-file-heading',
  template:
    '<h2 class="file-name" data-testid="file-name">{{ name() }}</h2><p class="soft counter" data-testid="file-facts">{{ facts() }}</p>',
  styles: ':host { display: grid; gap: 2px; min-width: 0; }',
})
export class FileHeading {
  readonly name = input.required<string>();
  readonly facts = input.required<string>();
}
