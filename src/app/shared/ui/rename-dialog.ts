import { Component, output, viewChild } from '@angular/core';
import { withoutExtension } from '../formats/file-names';
import { OutputFile } from '../model/records';
import { NameDialog } from './name-dialog';

/** Asks for an output's new name. */
@Component({
  selector: 'app-rename-dialog',
  imports: [NameDialog],
  template:
    '<app-name-dialog label="File name" [longest]="255" (named)="file && renamed.emit({ file, name: $event })" />',
  styles: ':host { display: contents; }',
})
export class RenameDialog {
  readonly renamed = output<{ file: OutputFile; name: string }>();
  private readonly dialog = viewChild.required(NameDialog);
  protected file?: OutputFile;

  open(file: OutputFile): void {
    this.file = file;
    this.dialog().open(withoutExtension(file.name, file.format));
  }
}
