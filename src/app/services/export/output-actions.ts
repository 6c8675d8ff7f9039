import { inject, Injectable } from '@angular/core';
import { withoutExtension } from '../../shared/formats/file-names';
import { OutputFile } from '../../shared/model/records';
import { Delivery } from '../device/delivery';
import { Prompts } from '../device/prompts';
import { Outputs } from './outputs';

/** What the user can do with outputs, with the questions and messages that go with it. Each resolves to whether it was done. */
@Injectable({ providedIn: 'root' })
export class OutputActions {
  private readonly delivery = inject(Delivery);
  private readonly outputs = inject(Outputs);
  private readonly prompts = inject(Prompts);

  saveToFiles(outputs: readonly OutputFile[]): Promise<boolean> {
    return this.prompts.attempt(() => this.delivery.saveToFiles(outputs));
  }

  share(outputs: readonly OutputFile[]): Promise<boolean> {
    return this.prompts.attempt(() => this.delivery.share(outputs));
  }

  /** The extension stays, whether or not it was typed. */
  rename({ id, format }: OutputFile, name: string): Promise<boolean> {
    return this.prompts.attempt(() => this.outputs.rename(id, withoutExtension(name, format) || name));
  }

  async delete(output: OutputFile): Promise<boolean> {
    const sure = await this.prompts.confirm(
      'Delete this export?',
      `${output.name} will be removed from the app. Copies that you saved stay.`,
      'Delete',
    );
    return sure && this.prompts.attempt(() => this.outputs.delete(output.id));
  }
}
