import { afterRenderEffect, Component, computed, ElementRef, input, viewChild } from '@angular/core';
import { AbstractControl, FormControl, FormGroup, ReactiveFormsModule, ValidationErrors } from '@angular/forms';
import { CONTAINER_IDS, ContainerId, CONTAINERS } from '../formats/containers';
import { Quality, VideoOutput } from '../model/export-request';
import { Choice, ChoiceKeys } from './choice';

const SIZE_LIMITS_MB = [10, 16, 25];
type SizeChoice = number | 'none' | 'typed';

export const CONTAINER_CHOICES: Choice<ContainerId>[] = CONTAINER_IDS.map((id) => ({
  value: id,
  label: id,
  testId: `format-${id}`,
}));

const megabytesIn = (text: string) =>
  Number(
    text
      .normalize('NFKC')
      .replace(',', '.')
      .replace(/\s*mb\s*$/i, ''),
  );

function typedSizeIsANumber(form: AbstractControl): ValidationErrors | null {
  const { size, typedSize } = form.value as { size: SizeChoice; typedSize: string };
  const megabytes = megabytesIn(typedSize);
  return size !== 'typed' || (megabytes > 0 && megabytes < Infinity) ? null : { typedSize: true };
}

export function videoChoicesForm(container: ContainerId) {
  const control = <T>(value: T) => new FormControl(value, { nonNullable: true });
  const controls = {
    container: control(container),
    quality: control<Quality>('original'),
    size: control<SizeChoice>('none'),
    typedSize: control(''),
  };
  return new FormGroup(controls, typedSizeIsANumber);
}

type Form = ReturnType<typeof videoChoicesForm>;
type Choices = ReturnType<Form['getRawValue']>;

export function videoOutputOf({ container, quality, size, typedSize }: Choices, keepFps: boolean): VideoOutput {
  const megabytes = size === 'none' ? 0 : size === 'typed' ? megabytesIn(typedSize) : size;
  return {
    kind: 'video',
    container,
    quality,
    keepFps,
    keepsCodec: false,
    maxBytes: megabytes > 0 ? Math.floor(megabytes * 1e6) : null,
  };
}

/** The container, the quality and the size limit of a video that is to be made. */
@Component({
  selector: 'app-video-choices',
  imports: [ChoiceKeys, ReactiveFormsModule],
  template: `
    <div class="group">
      <app-choice class="narrow" legend="Format" [choices]="containers" [control]="form().controls.container" />
      <p class="soft">{{ hint() }}</p>
    </div>
    <app-choice legend="Quality" [choices]="qualities" [control]="form().controls.quality" />
    <div class="group">
      <app-choice class="narrow" legend="Fit under" [choices]="sizes" [control]="form().controls.size" />
      @if (choices().size === 'typed') {
        <label class="row">
          <span class="label">Limit in MB</span>
          <input
            #limit
            class="field grow"
            data-testid="size-limit"
            inputmode="decimal"
            [formControl]="form().controls.typedSize"
            [attr.aria-invalid]="wrong()"
          />
        </label>
        @if (wrong()) {
          <p class="error" role="alert">Type a size, such as 8 or 2.5</p>
        }
      }
    </div>
  `,
  styles: `
    :host {
      display: contents;
    }
    .narrow {
      --key-width: 2.95rem;
    }
  `,
})
export class VideoChoices {
  readonly form = input.required<Form>();
  /** The form's value. */
  readonly choices = input.required<Choices>();
  protected readonly hint = computed(() => CONTAINERS[this.choices().container].hint);
  protected readonly wrong = computed(() => this.choices().typedSize !== '' && this.form().invalid);
  protected readonly containers = CONTAINER_CHOICES;
  protected readonly qualities: Choice<Quality>[] = [
    { value: 'original', label: 'Original', detail: 'No visible loss', testId: 'quality-original' },
    { value: 'high', label: 'High', detail: 'Up to 1080p', testId: 'quality-high' },
    { value: 'medium', label: 'Medium', detail: 'Up to 720p', testId: 'quality-medium' },
  ];
  protected readonly sizes: Choice<SizeChoice>[] = [
    { value: 'none', label: 'Any', testId: 'size-none' },
    ...SIZE_LIMITS_MB.map((megabytes) => ({ value: megabytes, label: `${megabytes} MB`, testId: `size-${megabytes}` })),
    { value: 'typed', label: 'Other', testId: 'size-other' },
  ];

  private readonly limit = viewChild<ElementRef<HTMLInputElement>>('limit');

  constructor() {
    // On a small screen the field appears under the main key, out of sight.
    afterRenderEffect(() => this.limit()?.nativeElement.focus());
  }
}
