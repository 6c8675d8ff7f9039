import { Component, input, output } from '@angular/core';
import { LONGEST_PROJECT_NAME } from '../model/records';
import { ActionBar } from './action-bar';
import { NameDialog } from './name-dialog';

/** The pinned keys of the Editor and of Merge. */
@Component({
  selector: 'app-project-bar',
  imports: [ActionBar, NameDialog],
  template: `
    <app-action-bar>
      <div class="keys">
        <button class="key" data-testid="save-project" [disabled]="saving()" (click)="dialog.open(name())">
          {{ saving() ? 'Saving…' : 'Save project' }}
        </button>
        <button class="key main" data-testid="start" [disabled]="disabled()" (click)="exported.emit()">Export</button>
      </div>
    </app-action-bar>
    <app-name-dialog #dialog label="Project name" [longest]="longest" (named)="saved.emit($event)" />
  `,
  styles: ':host { display: contents; }',
})
export class ProjectBar {
  readonly name = input.required<string>();
  readonly saving = input.required<boolean>();
  readonly disabled = input(false);
  readonly saved = output<string>();
  readonly exported = output();
  protected readonly longest = LONGEST_PROJECT_NAME;
}
