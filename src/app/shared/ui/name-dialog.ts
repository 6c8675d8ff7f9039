import { Component, input, output, signal } from '@angular/core';
import { AbstractControl, FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonModal } from '@ionic/angular';

/** Asks for a name. It stands in the upper half of the screen, clear of the keyboard. */
@Component({
  selector: 'app-name-dialog',
  imports: [IonModal, ReactiveFormsModule],
  template: `
    <ion-modal
      class="dialog"
      [isOpen]="isOpen()"
      [backdropDismiss]="false"
      [attr.aria-label]="label()"
      (didDismiss)="isOpen.set(false)"
      (didPresent)="select($event)"
    >
      <ng-template>
        <form class="column tight" (submit)="$event.preventDefault(); submit()">
          <label class="group">
            <span class="label">{{ label() }}</span>
            <input
              class="field"
              data-testid="name"
              autocomplete="off"
              enterkeyhint="done"
              dir="auto"
              [formControl]="control"
              [attr.aria-invalid]="control.invalid"
            />
          </label>
          @if (control.invalid) {
            <p class="error" role="alert">Use 1 to {{ longest() }} characters</p>
          }
          <div class="keys">
            <button class="key" type="button" data-testid="name-cancel" (click)="isOpen.set(false)">Cancel</button>
            <button class="key main" data-testid="name-save" [disabled]="control.invalid">Save</button>
          </div>
        </form>
      </ng-template>
    </ion-modal>
  `,
  styles: `
    form {
      --key-width: 6rem;
      width: 100%;
    }
    .key.main {
      min-height: 46px;
      font-size: 1.05rem;
    }
  `,
})
export class NameDialog {
  readonly label = input.required<string>();
  readonly longest = input.required<number>();
  readonly named = output<string>();

  protected readonly isOpen = signal(false);
  protected readonly control = new FormControl('', { nonNullable: true });

  open(name: string): void {
    this.control.setValidators(({ value }: AbstractControl<string>) => {
      const { length } = [...value.trim()];
      return length >= 1 && length <= this.longest() ? null : { length };
    });
    this.control.setValue(name);
    this.isOpen.set(true);
  }

  protected select({ target }: Event): void {
    const field = (target as HTMLElement).querySelector('input');
    field?.focus();
    field?.select();
  }

  protected submit(): void {
    if (this.control.invalid) return;
    this.isOpen.set(false);
    this.named.emit(this.control.value.trim());
  }
}
