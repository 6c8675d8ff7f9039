import { computed, inject, linkedSignal, Signal, signal, untracked } from '@angular/core';
import { IonRouterOutlet, NavController } from '@ionic/angular';
import { History, historyOf, isSameState, record, redo, undo } from '../../shared/editing/history';
import { stemOf } from '../../shared/formats/file-names';
import { Composition, sourceIdsOf } from '../../shared/model/composition';
import { LONGEST_PROJECT_NAME, Project } from '../../shared/model/records';
import { Prompts } from '../device/prompts';
import { Draft, EXPORT_SETTINGS_URL } from '../export/draft';
import { SourceCopies } from '../files/source-copies';
import { Sources } from '../files/sources';
import { whileOnScreen } from '../preview/on-screen';
import { Thumbnails } from '../preview/thumbnails';
import { Library } from './library';

/** The work that is open in the Editor or in Merge: its history, and its saving. Must be made while a page is made. */
export class ProjectSession {
  private readonly copies = inject(SourceCopies);
  private readonly draft = inject(Draft);
  private readonly library = inject(Library);
  private readonly navigation = inject(NavController);
  private readonly prompts = inject(Prompts);
  private readonly sources = inject(Sources);
  private readonly thumbnails = inject(Thumbnails);

  private readonly saved = linkedSignal<Project | undefined>(() => {
    const id = this.projectId();
    return untracked(() => (id ? this.library.projects.get(id) : undefined));
  });
  private readonly history = linkedSignal<History<Composition>>(
    () => untracked(this.saved)?.history ?? historyOf(this.fresh()),
  );
  /** Where a gesture that is under way has got to. */
  private readonly unsettled = signal<Composition | null>(null);

  readonly composition = computed(() => this.unsettled() ?? this.history().present);
  readonly canUndo = computed(() => this.history().past.length > 0);
  readonly canRedo = computed(() => this.history().future.length > 0);
  readonly hasUnsavedEdits = computed(
    () => !isSameState(this.composition(), this.saved()?.history.present ?? this.fresh()),
  );
  readonly saving = signal(false);
  readonly name = computed(() => {
    const stem = stemOf(this.library.sources.get(this.composition().clips[0].sourceId)?.fileName ?? '');
    return this.saved()?.name ?? (this.kind === 'merge' ? `${stem} (merged)` : stem);
  });
  readonly suggestedName = computed(() => [...this.name()].slice(0, LONGEST_PROJECT_NAME).join(''));

  constructor(
    private readonly kind: Project['kind'],
    private readonly projectId: Signal<string | undefined>,
    private readonly fresh: Signal<Composition>,
  ) {
    // iOS's swipe back leaves before it can be asked about, and starts where the handles are.
    const outlet = inject(IonRouterOutlet);
    whileOnScreen((onCleanup) => {
      outlet.swipeGesture = false;
      onCleanup(() => (outlet.swipeGesture = document.documentElement.classList.contains('ios')));
    });
  }

  /** Shows a change that `settle` will make one step, with those that follow it. */
  preview(composition: Composition): void {
    this.unsettled.set(composition);
  }

  settle(): void {
    this.history.update((history) => record(history, this.composition()));
    this.unsettled.set(null);
  }

  change(composition: Composition): void {
    this.settle();
    this.preview(composition);
    this.settle();
  }

  undo(): void {
    this.settle();
    this.history.update(undo);
  }

  redo(): void {
    this.settle();
    this.history.update(redo);
  }

  /** A failure is shown, and leaves the work open and unsaved. */
  async save(name: string): Promise<void> {
    if (this.saving()) return;
    this.settle();
    this.saving.set(true);
    const history = this.history();
    await this.prompts.attempt(async () => {
      for (const id of sourceIdsOf(history.present)) await this.copies.finish(id);
      const [{ sourceId, edits }] = history.present.clips;
      const thumbnail = await this.thumbnails.poster(sourceId, await this.sources.open(sourceId), edits);
      const updatedAt = new Date().toISOString();
      const { id = crypto.randomUUID(), createdAt = updatedAt } = this.saved() ?? {};
      const project = { id, name, kind: this.kind, history, thumbnail, createdAt, updatedAt };
      await this.library.projects.put(project);
      this.saved.set(project);
      return 'Project saved';
    });
    this.saving.set(false);
  }

  async export(): Promise<void> {
    this.settle();
    this.draft.current.set({
      tool: this.kind,
      name: this.name(),
      projectId: this.saved()?.id ?? null,
      composition: this.composition(),
    });
    // At an address that it already has open, Ionic would go back to the page of an earlier draft.
    await this.navigation.navigateForward([EXPORT_SETTINGS_URL, Date.now()]);
  }
}
