import { Component, computed, inject, input, signal } from '@angular/core';
import { IonContent, IonIcon, IonSpinner, NavController } from '@ionic/angular';
import { folderOpenSharp, imagesSharp } from 'ionicons/icons';
import { asPicked, Picker, PickOptions } from '../../services/device/picker';
import { Engine } from '../../services/engine/engine';
import { Importer } from '../../services/files/importer';
import { PickedFile } from '../../services/files/sources';
import { Failure, failureOf } from '../../shared/model/failure';
import { TOOL_IDS, TOOLS } from '../../shared/model/tools';
import { ActionBar } from '../../shared/ui/action-bar';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { TOOL_ICONS } from '../../shared/ui/tool-icons';

@Component({
  selector: 'app-picker-page',
  imports: [ActionBar, IonContent, IonIcon, IonSpinner, Notice, PageHeader],
  host: { '(dragover)': '$event.preventDefault()', '(drop)': 'drop($event)' },
  templateUrl: './picker-page.html',
  styleUrl: './picker-page.css',
})
export class PickerPage {
  private readonly importer = inject(Importer);
  private readonly navigation = inject(NavController);
  private readonly picker = inject(Picker);

  readonly slug = input.required<string>();
  private readonly toolId = computed(() => TOOL_IDS.find((id) => TOOLS[id].slug === this.slug()) ?? 'extractAudio');
  protected readonly tool = computed(() => ({ ...TOOLS[this.toolId()], icon: TOOL_ICONS[this.toolId()] }));
  protected readonly reading = signal<string | null>(null);
  protected readonly refusal = signal<{ name: string; failure: Failure } | null>(null);
  protected readonly icons = { folderOpenSharp, imagesSharp };

  constructor() {
    inject(Engine).warmUp();
  }

  protected async pick(from: PickOptions['from']): Promise<void> {
    await this.open(await this.picker.pick({ from, multiple: false, audioToo: this.tool().takesAudioFiles }));
  }

  protected async drop(event: DragEvent): Promise<void> {
    event.preventDefault();
    await this.open(asPicked(event.dataTransfer?.files ?? [], 'files'));
  }

  private async open([file]: readonly PickedFile[]): Promise<void> {
    if (!file || this.reading()) return;
    this.refusal.set(null);
    this.reading.set(file.name);
    try {
      const source = await this.importer.import(file);
      await this.navigation.navigateForward(['/', this.tool().slug, source.id]);
    } catch (error) {
      this.refusal.set({ name: file.name, failure: failureOf(error) });
    } finally {
      this.reading.set(null);
    }
  }
}
