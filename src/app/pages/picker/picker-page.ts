import { PercentPipe } from '@angular/common';
import { Component, computed, inject, input, OnDestroy, signal } from '@angular/core';
import { FormControl, ReactiveFormsModule } from '@angular/forms';
import { IonContent, IonIcon, IonSpinner, IonToggle, NavController } from '@ionic/angular';
import { folderOpenSharp, imagesSharp } from 'ionicons/icons';
import { PHOTOS } from '../../services/device/photos';
import { asPicked, Picker, PickOptions, Preparation } from '../../services/device/picker';
import { Engine } from '../../services/engine/engine';
import { Importer, Refusal } from '../../services/files/importer';
import { PickedFile } from '../../services/files/sources';
import { failureOf } from '../../shared/model/failure';
import { LIMITS } from '../../shared/model/limits';
import { SourceMedia } from '../../shared/model/records';
import { Tool, TOOL_IDS, TOOLS } from '../../shared/model/tools';
import { ActionBar } from '../../shared/ui/action-bar';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { TOOL_ICONS } from '../../shared/ui/tool-icons';

@Component({
  selector: 'app-picker-page',
  imports: [
    ActionBar,
    IonContent,
    IonIcon,
    IonSpinner,
    IonToggle,
    Notice,
    PageHeader,
    PercentPipe,
    ReactiveFormsModule,
  ],
  host: { '(dragover)': '$event.preventDefault()', '(drop)': 'drop($event)' },
  templateUrl: './picker-page.html',
  styleUrl: './picker-page.css',
})
export class PickerPage implements OnDestroy {
  private readonly importer = inject(Importer);
  private readonly navigation = inject(NavController);
  private readonly picker = inject(Picker);
  protected readonly photos = inject(PHOTOS);

  readonly slug = input.required<string>();
  /** Set when the tool was chosen for a file of another app. */
  readonly offered = input<string>();
  private readonly toolId = computed(() => TOOL_IDS.find((id) => TOOLS[id].slug === this.slug()) ?? 'extractAudio');
  protected readonly tool = computed<Tool & { icon: string }>(() => ({
    ...TOOLS[this.toolId()],
    icon: TOOL_ICONS[this.toolId()],
  }));
  protected readonly reading = signal<string | null>(null);
  /** How much of the picked files the phone has copied, while it does. */
  protected readonly prepared = signal<number | null>(null);
  private left = false;
  protected preparing = new AbortController();
  protected readonly refusals = signal<readonly Refusal[]>([]);
  protected readonly several = new FormControl(false, { nonNullable: true });
  protected readonly limits = LIMITS;
  /** Readable clips that are still too few for a merge. */
  protected readonly held = signal<readonly SourceMedia[]>([]);
  protected readonly icons = { folderOpenSharp, imagesSharp };

  constructor() {
    inject(Engine).warmUp();
  }

  ionViewDidEnter(): void {
    const file = this.offered() && this.picker.offered();
    if (!file) return;
    this.picker.offered.set(null);
    void this.take((preparation) => file.take(preparation));
  }

  ngOnDestroy(): void {
    this.left = true;
    this.preparing.abort();
  }

  protected async pick(from: PickOptions['from']): Promise<void> {
    const { takes, takesAudioFiles } = this.tool();
    const multiple = takes === 'clips' || this.several.value;
    await this.take((preparation) => this.picker.pick({ from, multiple, audioToo: takesAudioFiles }, preparation));
  }

  protected async drop(event: DragEvent): Promise<void> {
    event.preventDefault();
    const files = asPicked(event.dataTransfer?.files ?? [], 'files');
    await this.open(this.tool().takes === 'one' ? files.slice(0, 1) : files);
  }

  private async take(get: (preparation: Preparation) => Promise<PickedFile[]>): Promise<void> {
    this.preparing = new AbortController();
    this.refusals.set([]);
    let files: PickedFile[] = [];
    try {
      files = await get({ signal: this.preparing.signal, onProgress: (done) => this.prepared.set(done) });
    } catch (error) {
      this.refusals.set([{ name: '', failure: failureOf(error) }]);
    }
    this.prepared.set(null);
    await this.open(files);
  }

  private async open(files: readonly PickedFile[]): Promise<void> {
    if (files.length === 0 || this.reading() !== null) return;
    const tool = this.tool();
    const limit = tool.takes === 'clips' ? 'mergeClips' : 'batchFiles';
    if (this.held().length + files.length > LIMITS[limit]) {
      this.refusals.set([{ name: '', failure: { code: 'limit', limit } }]);
      return this.picker.discard?.(files);
    }
    this.refusals.set([]);
    const sources = [...this.held(), ...(await this.importer.import(files, tool, (name) => this.reading.set(name)))];
    void this.picker.discard?.(files.filter((file) => !sources.some((source) => source.fileName === file.name)));
    const enough = sources.length >= (tool.takes === 'clips' ? 2 : 1);
    if (this.left) return;
    if (enough) await this.navigation.navigateForward(['/', tool.slug, sources.map(({ id }) => id).join()]);
    else this.refusals.set(this.importer.refused());
    this.held.set(enough ? [] : sources);
    this.reading.set(null);
  }
}
