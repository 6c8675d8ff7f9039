@if (takesTags()) {
  <button class="row opener" data-testid="tags" [attr.aria-expanded]="open()" (click)="open.set(!open())">
    <span class="label">{{ takesCover() ? 'Tags and cover' : 'Tags' }}</span>
    <span class="grow gist">{{ open() ? '' : gist() }}</span>
    <ion-icon [icon]="chevron" aria-hidden="true" />
  </button>
  @if (open()) {
    @for (field of fields(); track field.name) {
      <label class="group">
        <span class="label">{{ field.label }}</span>
        <input
          class="field"
          dir="auto"
          autocomplete="off"
          [attr.data-testid]="'tag-' + field.name"
          [attr.maxlength]="longest"
          [placeholder]="several() ? 'Each file’s own' : ''"
          [formControl]="form.controls[field.name]"
        />
      </label>
    }
    @if (takesCover() && covers().length > 1) {
      <app-choice legend="Cover" [choices]="covers()" [control]="form.controls.cover" />
      @if (value().cover !== 'none') {
        <div class="window">
          <div class="picture">
            @if (picture(); as address) {
              <img data-testid="cover" alt="The cover" [src]="address" />
            }
          </div>
          @if (value().cover !== 'own') {
            <ion-range
              aria-label="Place of the frame, in percent of the video"
              data-testid="cover-position"
              [formControl]="form.controls.framePercent"
            />
          }
        </div>
      }
    }
  }
} @else if (fileTypes().length > 0) {
  <p class="soft">This type of file has no place for tags.</p>
}
