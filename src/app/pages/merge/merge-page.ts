import { Component, computed, effect, inject, input, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder } from '@angular/forms';
import {
  IonContent,
  IonIcon,
  IonItem,
  IonItemOption,
  IonItemOptions,
  IonItemSliding,
  IonReorder,
  IonReorderGroup,
  ReorderEndCustomEvent,
} from '@ionic/angular';
import { arrowDownSharp, arrowUpSharp, trashSharp } from 'ionicons/icons';
import { MediaFactsPipe } from '../../pipes/media-facts.pipe';
import { Prompts } from '../../services/device/prompts';
import { Importer } from '../../services/files/importer';
import { screenSources } from '../../services/files/screen-sources';
import { ProjectSession } from '../../services/library/project-session';
import { Player } from '../../services/preview/player';
import { previewOf } from '../../services/preview/preview';
import { Thumbnails } from '../../services/preview/thumbnails';
import { Canvas, Fit, mergeOf, sourceIdsOf } from '../../shared/model/composition';
import { Choice, ChoiceKeys } from '../../shared/ui/choice';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { ProjectBar } from '../../shared/ui/project-bar';
import { UndoKeys } from '../../shared/ui/undo-keys';
import { VideoWindow } from '../../shared/ui/video-window';

const DEFAULT_CANVAS: Canvas = { resolution: 'first', fit: 'letterbox' };

@Component({
  selector: 'app-merge-page',
  imports: [
    ChoiceKeys,
    IonContent,
    IonIcon,
    IonItem,
    IonItemOption,
    IonItemOptions,
    IonItemSliding,
    IonReorder,
    IonReorderGroup,
    MediaFactsPipe,
    Notice,
    PageHeader,
    ProjectBar,
    UndoKeys,
    VideoWindow,
  ],
  providers: [Player],
  templateUrl: './merge-page.html',
  styleUrl: './merge-page.css',
})
export class MergePage {
  protected readonly player = inject(Player);
  private readonly prompts = inject(Prompts);
  private readonly thumbnails = inject(Thumbnails);
  private readonly lastRefused = inject(Importer).refused();

  readonly ids = input.required<string>();
  readonly project = input<string>();
  private readonly sourceIds = computed(() => this.ids().split(','));
  readonly session = new ProjectSession(
    'merge',
    this.project,
    computed(() => mergeOf(this.sourceIds(), DEFAULT_CANVAS)),
  );

  private readonly sources = screenSources(this.sourceIds);
  private readonly order = computed(() => sourceIdsOf(this.session.composition()));
  protected readonly clips = computed(() =>
    this.order().flatMap((id) => this.sources.records().find((source) => source.id === id) ?? []),
  );
  protected readonly refused = computed(() => (this.project() ? [] : this.lastRefused));
  protected readonly posters = signal<Readonly<Record<string, string | null>>>({});
  /** The clip whose keys are shown: they do what dragging and swiping do. */
  protected readonly chosen = signal<string | null>(null);
  protected readonly picture = previewOf(
    computed(() => ({ composition: this.session.composition(), sources: this.sources.opened() })),
  );

  protected readonly form = inject(NonNullableFormBuilder).group(DEFAULT_CANVAS);
  protected readonly resolutions: Choice<Canvas['resolution']>[] = [
    { value: 'first', label: 'As first clip', testId: 'resolution-first' },
    { value: 720, label: '720p', testId: 'resolution-720' },
    { value: 1080, label: '1080p', testId: 'resolution-1080' },
  ];
  protected readonly fits: Choice<Fit>[] = [
    { value: 'letterbox', label: 'Letterbox', detail: 'Whole picture, with bars', testId: 'fit-letterbox' },
    { value: 'fill', label: 'Fill', detail: 'No bars, edges cut', testId: 'fit-fill' },
  ];
  protected readonly icons = { arrowDownSharp, arrowUpSharp, trashSharp };

  constructor() {
    this.form.valueChanges.pipe(takeUntilDestroyed()).subscribe(() => this.arrange(this.order()));
    effect(() => this.form.setValue(this.session.composition().canvas ?? DEFAULT_CANVAS, { emitEvent: false }));
    effect(() => {
      for (const [id, source] of Object.entries(this.sources.opened() ?? {})) {
        void untracked(() => this.thumbnails.poster(id, source)).then((url) =>
          this.posters.update((known) => ({ ...known, [id]: url })),
        );
      }
    });
  }

  protected choose(id: string, index: number): void {
    this.chosen.update((chosen) => (chosen === id ? null : id));
    this.player.seek(this.player.timeline()?.[index]?.output.startUs ?? 0);
  }

  protected dropped({ detail }: ReorderEndCustomEvent): void {
    detail.complete(false);
    this.move(detail.from, detail.to);
  }

  protected move(from: number, to: number): void {
    const ids = [...this.order()];
    ids.splice(to, 0, ...ids.splice(from, 1));
    this.arrange(ids);
  }

  protected remove(id: string): void {
    if (this.order().length > 2) this.arrange(this.order().filter((other) => other !== id));
    else void this.prompts.tell('A merge needs at least two clips');
  }

  private arrange(ids: readonly string[]): void {
    this.session.change(mergeOf(ids, this.form.getRawValue()));
  }
}
