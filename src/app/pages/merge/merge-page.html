<app-page-header heading="Merge"><app-undo-keys [of]="session" /></app-page-header>
<ion-content>
  <div class="column tight">
    @for (refusal of refused(); track $index) {
      <app-notice [failure]="refusal.failure" [subject]="refusal.name" testId="refused" />
    }
    <app-video-window [player]="player" [picture]="picture()" />
    <section aria-label="Clips">
      <h2 class="label">{{ clips().length }} clips, in order</h2>
      <ion-reorder-group [disabled]="false" (ionReorderEnd)="dropped($event)">
        @for (clip of clips(); track clip.id; let index = $index) {
          <div data-testid="clip">
            <ion-item-sliding #sliding>
              <ion-item
                [button]="true"
                [detail]="false"
                lines="full"
                [class.playing]="index === player.clipIndex()"
                (click)="choose(clip.id, index)"
              >
                <div class="poster" slot="start">
                  @if (posters()[clip.id]; as poster) {
                    <img [src]="poster" alt="" />
                  }
                </div>
                <div class="text">
                  <span class="file-name">{{ clip.fileName }}</span>
                  <span class="soft counter">{{ clip.media | mediaFacts }}</span>
                </div>
                <ion-reorder slot="end" />
              </ion-item>
              <ion-item-options (ionSwipe)="sliding.close(); remove(clip.id)">
                <ion-item-option color="danger" [expandable]="true" (click)="sliding.close(); remove(clip.id)"
                  >Remove</ion-item-option
                >
              </ion-item-options>
            </ion-item-sliding>
            @if (chosen() === clip.id) {
              <div class="keys">
                <button class="key" data-testid="clip-earlier" [disabled]="$first" (click)="move(index, index - 1)">
                  <ion-icon [icon]="icons.arrowUpSharp" aria-hidden="true" />Earlier
                </button>
                <button class="key" data-testid="clip-later" [disabled]="$last" (click)="move(index, index + 1)">
                  <ion-icon [icon]="icons.arrowDownSharp" aria-hidden="true" />Later
                </button>
                <button class="key danger" data-testid="clip-remove" (click)="remove(clip.id)">
                  <ion-icon [icon]="icons.trashSharp" aria-hidden="true" />Remove
                </button>
              </div>
            }
          </div>
        }
      </ion-reorder-group>
    </section>
    <app-choice legend="Size" [choices]="resolutions" [control]="form.controls.resolution" />
    <app-choice legend="Clips of another shape" [choices]="fits" [control]="form.controls.fit" />
  </div>
</ion-content>
<app-project-bar
  [name]="session.suggestedName()"
  [saving]="session.saving()"
  (saved)="session.save($event)"
  (exported)="session.export()"
/>
