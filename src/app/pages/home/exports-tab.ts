import { Component, computed, inject, signal } from '@angular/core';
import { InfiniteScrollCustomEvent, IonContent, IonInfiniteScroll, IonList, NavController } from '@ionic/angular';
import { fileTrayFullSharp, filmSharp, musicalNotesSharp } from 'ionicons/icons';
import { MediaFactsPipe } from '../../pipes/media-facts.pipe';
import { OutputActions } from '../../services/export/output-actions';
import { Library } from '../../services/library/library';
import { whileOnScreen } from '../../services/preview/on-screen';
import { Thumbnails } from '../../services/preview/thumbnails';
import { EmptyState } from '../../shared/ui/empty-state';
import { RenameDialog } from '../../shared/ui/rename-dialog';
import { HomeHeader } from './home-header';
import { LibraryRow } from './library-row';

const PAGE_ROWS = 24;

@Component({
  selector: 'app-exports-tab',
  imports: [EmptyState, HomeHeader, IonContent, IonInfiniteScroll, IonList, LibraryRow, MediaFactsPipe, RenameDialog],
  template: `
    <app-home-header heading="Exports" />
    <ion-content>
      @if (shown().length > 0) {
        <ion-list>
          @for (output of shown(); track output.id) {
            <app-library-row
              data-testid="export"
              [name]="output.name"
              [facts]="output.media | mediaFacts: output.format"
              [date]="output.createdAt"
              [icon]="output.kind === 'audio' ? icons.musicalNotesSharp : icons.filmSharp"
              [thumbnail]="output.thumbnail"
              (opened)="navigation.navigateForward(['/result', output.id])"
              [renamable]="true"
              (renamed)="renaming.open(output)"
              (deleted)="actions.delete(output)"
            />
          }
        </ion-list>
      } @else {
        <app-empty-state [icon]="icons.fileTrayFullSharp" message="Nothing exported yet" />
      }
      <ion-infinite-scroll
        threshold="100%"
        [disabled]="shown().length === outputs().length"
        (ionInfinite)="showMore($event)"
      />
    </ion-content>
    <app-rename-dialog #renaming (renamed)="actions.rename($event.file, $event.name)" />
  `,
  styles: 'ion-list { max-width: var(--column); margin: 0 auto; }',
})
export class ExportsTab {
  protected readonly actions = inject(OutputActions);
  protected readonly navigation = inject(NavController);
  protected readonly outputs = inject(Library).outputs.all;
  private readonly rows = signal(PAGE_ROWS);
  protected readonly shown = computed(() =>
    this.outputs()
      .toSorted((a, b) => b.createdAt.localeCompare(a.createdAt))
      .slice(0, this.rows()),
  );
  protected readonly icons = { fileTrayFullSharp, filmSharp, musicalNotesSharp };

  constructor() {
    const thumbnails = inject(Thumbnails);
    whileOnScreen(() => thumbnails.fillIn(this.shown()));
  }

  protected showMore(event: InfiniteScrollCustomEvent): void {
    this.rows.update((rows) => rows + PAGE_ROWS);
    void event.target.complete();
  }
}
