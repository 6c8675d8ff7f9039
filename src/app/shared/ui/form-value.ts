import { Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { AbstractControl } from '@angular/forms';
import { map } from 'rxjs';

/** A form's whole value, as a signal. Needs an injection context. */
export function formValue<Value, Raw extends Value>(form: AbstractControl<Value, Raw>): Signal<Raw> {
  const read = () => form.getRawValue() as Raw;
  return toSignal(form.valueChanges.pipe(map(read)), { initialValue: read() });
}
