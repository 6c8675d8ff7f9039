import { Routes } from '@angular/router';
import { fileOffered } from './guards/file-offered.guard';
import { draftExists } from './guards/draft-exists.guard';
import { recordExists } from './guards/record-exists.guard';
import { sourcesReady } from './guards/sources-ready.guard';
import { unsavedEdits } from './guards/unsaved-edits.guard';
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
    path: 'convert/:ids',
    canActivate: [sourcesReady],
    loadComponent: () => import('./pages/convert/convert-page').then((m) => m.ConvertPage),
  },
  {
    path: 'mute/:ids',
    canActivate: [sourcesReady],
    loadComponent: () => import('./pages/mute/mute-page').then((m) => m.MutePage),
  },
  {
    path: 'gif/:ids',
    canActivate: [sourcesReady],
    loadComponent: () => import('./pages/gif/gif-page').then((m) => m.GifPage),
  },
  {
    path: 'edit/:ids',
    canActivate: [sourcesReady],
    canDeactivate: [unsavedEdits],
    loadComponent: () => import('./pages/editor/editor-page').then((m) => m.EditorPage),
  },
  {
    path: 'merge/:ids',
    canActivate: [sourcesReady],
    canDeactivate: [unsavedEdits],
    loadComponent: () => import('./pages/merge/merge-page').then((m) => m.MergePage),
  },
  {
    path: 'export-settings/:visit',
    canActivate: [draftExists],
    loadComponent: () => import('./pages/export-settings/export-settings-page').then((m) => m.ExportSettingsPage),
  },
  { path: 'settings', loadComponent: () => import('./pages/settings/settings-page').then((m) => m.SettingsPage) },
  { path: 'licences', loadComponent: () => import('./pages/licences/licences-page').then((m) => m.LicencesPage) },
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
