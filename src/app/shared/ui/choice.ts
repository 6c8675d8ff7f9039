import { Component, input } from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';

export interface Choice<T> {
  readonly value: T;
  readonly label: string;
  readonly detail?: string;
  readonly testId: string;
}

let groups = 0;

/** A row of keys, one of which is down. */
@Component({
  selector: 'app-choice',
  imports: [ReactiveFormsModule],
  template: `
    <fieldset>
      <legend class="label">{{ legend() }}</legend>
      <div class="keys">
        @for (choice of choices(); track choice.value) {
          <label class="key" [attr.data-testid]="choice.testId">
            <input
              class="hidden-input"
              type="radio"
              [name]="name"
              [attr.name]="name"
              [value]="choice.value"
              [formControl]="control()"
            />
            <span>{{ choice.label }}</span>
            @if (choice.detail) {
              <small>{{ choice.detail }}</small>
            }
          </label>
        }
      </div>
    </fieldset>
  `,
  styles: `
    :host {
      --key-width: 4.4rem;
    }
    fieldset {
      min-width: 0;
      margin: 0;
      padding: 0;
      border: 0;
    }
    legend {
      margin-bottom: 8px;
    }
    .key {
      position: relative;
      flex-direction: column;
      gap: 0;
      padding: 5px 4px 7px;
      overflow-wrap: anywhere;
    }
    small {
      font: 400 0.8rem var(--text-face);
      letter-spacing: 0;
      text-transform: none;
    }
  `,
})
export class ChoiceKeys<T> {
  readonly legend = input.required<string>();
  readonly choices = input.required<readonly Choice<T>[]>();
  readonly control = input.required<FormControl<T>>();
  protected readonly name = `choice-${++groups}`;
}
