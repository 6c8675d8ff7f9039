import { Routes } from '@angular/router';
import { fileOffered } from './guards/file-offered.guard';
import { recordExists } from './guards/record-exists.guard';
import { sourcesReady } from './guards/sources-ready.guard';
import { ExportsTab } from './pages/home/exports-tab';
import { HomePage } from './pages/home/home-page';
import { ProjectsTab } from './pages/home/projects-tab';
import { ToolsTab } from './pages/home/tools-tab';

export const routes: Routes = [
  {
    path: 'home',
    component: HomePage,
    children: [
      { path: 'tools', component: ToolsTab },
      { path: 'projects', component: ProjectsTab },
      { path: 'exports', component: ExportsTab },
      { path: '', pathMatch: 'full', redirectTo: 'tools' },
    ],
  },
  { path: 'pick/:slug', loadComponent: () => import('./pages/picker/picker-page').then((m) => m.PickerPage) },
  {
    path: 'extract-audio/:ids',
    canActivate: [sourcesReady],
    loadComponent: () => import('./pages/extract-audio/extract-audio-page').then((m) => m.ExtractAudioPage),
  },
  {
    path: 'progress/:id',
    canActivate: [recordExists('jobs', '/home/exports')],
    loadComponent: () => import('./pages/progress/progress-page').then((m) => m.ProgressPage),
  },
  { path: 'queue', loadComponent: () => import('./pages/queue/queue-page').then((m) => m.QueuePage) },
  {
    path: 'result/:id',
    canActivate: [recordExists('outputs', '/home/exports')],
    loadComponent: () => import('./pages/result/result-page').then((m) => m.ResultPage),
  },
  {
    path: 'open-with',
    canActivate: [fileOffered],
    loadComponent: () => import('./pages/open-with/open-with-page').then((m) => m.OpenWithPage),
  },
  { path: '**', redirectTo: 'home/tools' },
];
