<app-page-header heading="Settings" />
<ion-content>
  <div class="column">
    <app-choice legend="Default audio format" [choices]="audioFormats" [control]="form.controls.defaultAudioFormat" />
    <app-choice legend="Default video format" [choices]="containers" [control]="form.controls.defaultContainer" />
    <div>
      <ion-toggle data-testid="keep-fps" justify="space-between" [formControl]="form.controls.keepFps"
        >Keep the original frame rate</ion-toggle
      >
      <p class="soft">When this is off, videos are held to 30 frames a second.</p>
    </div>
    <section class="group">
      <h2 class="label">Storage</h2>
      <dl class="window">
        <div>
          <dt>Exports</dt>
          <dd class="counter">{{ usage().exportsBytes | fileSize }}</dd>
        </div>
        <div>
          <dt>Sources of projects and jobs</dt>
          <dd class="counter">{{ usage().projectsBytes | fileSize }}</dd>
        </div>
        <div>
          <dt>Cache</dt>
          <dd class="counter" data-testid="cache-size">{{ usage().cacheBytes | fileSize }}</dd>
        </div>
        <div>
          <dt>Used in all</dt>
          <dd class="counter" data-testid="storage-used">
            {{ usage().exportsBytes + usage().projectsBytes + usage().cacheBytes | fileSize }}
          </dd>
        </div>
      </dl>
      <button class="key" data-testid="clear-cache" (click)="clearCache()">Clear cache</button>
      <p class="soft">Removes the app's copies of the files you picked. Your originals, projects and exports stay.</p>
    </section>
    <section class="group">
      <h2 class="label">About</h2>
      <p class="soft">Everything happens on this device. The app uses no network, and collects nothing.</p>
      <a class="key" data-testid="licences" routerLink="/licences">Licences</a>
    </section>
  </div>
</ion-content>
