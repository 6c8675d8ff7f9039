import { Component, computed, inject } from '@angular/core';
import { IonContent, IonList, NavController } from '@ionic/angular';
import { albumsSharp } from 'ionicons/icons';
import { Prompts } from '../../services/device/prompts';
import { Sources } from '../../services/files/sources';
import { Library } from '../../services/library/library';
import { sourceIdsOf } from '../../shared/model/composition';
import { Project } from '../../shared/model/records';
import { TOOLS } from '../../shared/model/tools';
import { EmptyState } from '../../shared/ui/empty-state';
import { HomeHeader } from './home-header';
import { LibraryRow } from './library-row';

@Component({
  selector: 'app-projects-tab',
  imports: [EmptyState, HomeHeader, IonContent, IonList, LibraryRow],
  template: `
    <app-home-header heading="Projects" />
    <ion-content>
      @if (projects().length > 0) {
        <ion-list>
          @for (project of projects(); track project.id) {
            <app-library-row
              data-testid="project"
              [name]="project.name"
              [date]="project.updatedAt"
              [icon]="icon"
              [thumbnail]="project.thumbnail"
              [facts]="project.kind === 'edit' ? 'Edit' : 'Merge of ' + project.history.present.clips.length"
              (opened)="open(project)"
              (deleted)="delete(project)"
            />
          }
        </ion-list>
      } @else {
        <app-empty-state [icon]="icon" message="No projects yet — start from Tools" />
      }
    </ion-content>
  `,
  styles: 'ion-list { max-width: var(--column); margin: 0 auto; }',
})
export class ProjectsTab {
  private readonly table = inject(Library).projects;
  private readonly navigation = inject(NavController);
  private readonly prompts = inject(Prompts);
  private readonly sources = inject(Sources);
  protected readonly projects = computed(() =>
    this.table.all().toSorted((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
  );
  protected readonly icon = albumsSharp;

  protected open({ id, kind, history }: Project): Promise<boolean> {
    const ids = sourceIdsOf(history.present);
    return this.prompts.attempt(async () => {
      await this.sources.openAll(ids);
      await this.navigation.navigateForward(['/', TOOLS[kind].slug, ids.join()], { queryParams: { project: id } });
    });
  }

  protected async delete({ id, name }: Project): Promise<void> {
    const sure = await this.prompts.confirm(
      'Delete this project?',
      `The edits in ${name} will be lost. Its exports stay.`,
      'Delete',
    );
    if (sure) await this.prompts.attempt(() => this.table.remove(id));
  }
}
