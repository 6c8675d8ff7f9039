import { Component, computed, effect, inject, input, output, signal } from '@angular/core';
import { FormControl, NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { IonIcon, IonRange } from '@ionic/angular';
import { chevronDownSharp } from 'ionicons/icons';
import { coverPreview } from '../../services/preview/cover-preview';
import { AudioFileType } from '../../shared/formats/audio-formats';
import { AudioOutput } from '../../shared/model/export-request';
import { SourceMedia } from '../../shared/model/records';
import { coverOf, holdsCover, holdsTags, LONGEST_TAG } from '../../shared/planning/plan-labels';
import { Choice, ChoiceKeys } from '../../shared/ui/choice';
import { formValue } from '../../shared/ui/form-value';

export type LabelChoices = Required<Pick<AudioOutput, 'tags' | 'cover'>>;
type CoverKind = 'own' | 'frame' | 'none';

const FIELDS = [
  { name: 'title', label: 'Title' },
  { name: 'artist', label: 'Artist' },
  { name: 'album', label: 'Album' },
] as const;

/** An output's tags and cover, filled in from its source. In a batch, what is left empty stays each file's own. */
@Component({
  selector: 'app-label-fields',
  imports: [ChoiceKeys, IonIcon, IonRange, ReactiveFormsModule],
  templateUrl: './label-fields.html',
  styleUrl: './label-fields.css',
})
export class LabelFields {
  readonly sources = input.required<readonly SourceMedia[]>();
  /** What the outputs will be. */
  readonly fileTypes = input.required<readonly AudioFileType[]>();
  readonly changed = output<LabelChoices>();

  protected readonly form = inject(NonNullableFormBuilder).group({
    title: [''],
    artist: [''],
    album: [''],
    cover: new FormControl<CoverKind>('none', { nonNullable: true }),
    framePercent: [10],
  });
  private readonly typed = formValue(this.form);
  protected readonly open = signal(false);
  protected readonly several = computed(() => this.sources().length > 1);
  protected readonly fields = computed(() => FIELDS.filter(({ name }) => name !== 'title' || !this.several()));
  protected readonly takesTags = computed(() => this.fileTypes().some(holdsTags));
  protected readonly takesCover = computed(() => this.fileTypes().some(holdsCover));
  private readonly hasOwnCover = computed(() => this.sources().some(({ media }) => media.coverIndex !== null));
  protected readonly covers = computed(() => {
    const key = (value: CoverKind, label: string): Choice<CoverKind> => ({ value, label, testId: `cover-${value}` });
    return [
      ...(this.hasOwnCover() ? [key('own', 'Its own')] : []),
      ...(this.sources().some(({ media }) => media.video?.decodes) ? [key('frame', 'A frame')] : []),
      key('none', 'None'),
    ];
  });

  protected readonly value = computed<LabelChoices>(() => {
    const { cover, framePercent, ...tags } = this.typed();
    return {
      tags: this.several() ? Object.fromEntries(Object.entries(tags).filter(([, text]) => text.trim())) : tags,
      cover: cover === 'frame' ? { frameAt: framePercent / 100 } : cover,
    };
  });

  protected readonly gist = computed(() => {
    const { tags, cover } = this.value();
    const parts = [tags.title, tags.artist, tags.album, cover !== 'none' && this.takesCover() && 'with a cover'];
    return parts.filter(Boolean).join(' · ') || (this.several() ? "Each file's own" : 'None');
  });
  protected readonly picture = coverPreview(() => {
    const covers = this.open() ? this.sources().map(({ id, media }) => coverOf(id, this.value().cover, media)) : [];
    return covers.find((cover) => cover) ?? null;
  });
  protected readonly longest = LONGEST_TAG;
  protected readonly chevron = chevronDownSharp;

  constructor() {
    effect(() => {
      const tags = this.several() ? {} : this.sources()[0]?.media.tags;
      this.form.patchValue({ ...tags, cover: this.hasOwnCover() ? 'own' : 'none' });
    });
    effect(() => this.changed.emit(this.value()));
  }
}
