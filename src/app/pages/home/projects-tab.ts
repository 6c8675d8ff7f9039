import { Component } from '@angular/core';
import { IonContent } from '@ionic/angular';
import { albumsSharp } from 'ionicons/icons';
import { EmptyState } from '../../shared/ui/empty-state';
import { HomeHeader } from './home-header';

@Component({
  selector: 'app-projects-tab',
  imports: [EmptyState, HomeHeader, IonContent],
  template: `
    <app-home-header heading="Projects" />
    <ion-content>
      <app-empty-state [icon]="icon" message="No projects yet — start from Tools" />
    </ion-content>
  `,
})
export class ProjectsTab {
  protected readonly icon = albumsSharp;
}
