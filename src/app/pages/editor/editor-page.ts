import { Component, computed, inject, input, linkedSignal, resource, signal, viewChild } from '@angular/core';
import { IonContent, IonIcon, IonRange, RangeCustomEvent } from '@ionic/angular';
import { addSharp, chevronBackSharp, chevronForwardSharp, removeSharp } from 'ionicons/icons';
import { TimecodePipe } from '../../pipes/timecode.pipe';
import { screenSources } from '../../services/files/screen-sources';
import { ProjectSession } from '../../services/library/project-session';
import { filmstripOf } from '../../services/preview/filmstrip';
import { Player } from '../../services/preview/player';
import { previewOf } from '../../services/preview/preview';
import { CropShape, shapeOf } from '../../shared/editing/crop';
import { shownCrop, SPEEDS, withShownCrop, withSpeed } from '../../shared/editing/edits';
import { displaySize, editOrientation } from '../../shared/geometry/geometry';
import { orientSize, Rect } from '../../shared/geometry/rect';
import { AudioMode, Edits, singleClip } from '../../shared/model/composition';
import { videoOf } from '../../shared/planning/picture-pieces';
import { FrameGrid } from '../../shared/time/frame-grid';
import { frameUs } from '../../shared/time/sampling';
import { lengthUs, SECOND_US, TimeRange } from '../../shared/time/time-range';
import { wholeRange } from '../../shared/time/timeline';
import { asTrim, Handle, moveHandle, TrimRules } from '../../shared/time/trim';
import { FilmstripView } from '../../shared/ui/filmstrip-view';
import { Notice } from '../../shared/ui/notice';
import { PageHeader } from '../../shared/ui/page-header';
import { PictureView } from '../../shared/ui/picture-view';
import { ProjectBar } from '../../shared/ui/project-bar';
import { ScrubArea } from '../../shared/ui/scrub-area';
import { Transport } from '../../shared/ui/transport';
import { TrimFields } from '../../shared/ui/trim-fields';
import { TrimSlider } from '../../shared/ui/trim-slider';
import { UndoKeys } from '../../shared/ui/undo-keys';
import { CropKeys } from './crop-keys';
import { CropOverlay } from './crop-overlay';
import { EditKeys } from './edit-keys';
import { TrimSteps } from './trim-steps';
import { Zoom } from './zoom';

const LONG_REVERSE_US = 60 * SECOND_US;

@Component({
  selector: 'app-editor-page',
  imports: [
    CropKeys,
    CropOverlay,
    EditKeys,
    FilmstripView,
    IonContent,
    IonIcon,
    IonRange,
    Notice,
    PageHeader,
    PictureView,
    ProjectBar,
    ScrubArea,
    TimecodePipe,
    Transport,
    TrimFields,
    TrimSlider,
    TrimSteps,
    UndoKeys,
  ],
  providers: [Player],
  templateUrl: './editor-page.html',
  styleUrl: './editor-page.css',
})
export class EditorPage {
  protected readonly player = inject(Player);

  readonly ids = input.required<string>();
  readonly project = input<string>();
  readonly session = new ProjectSession(
    'edit',
    this.project,
    computed(() => singleClip(this.ids())),
  );

  private readonly sources = screenSources(computed(() => [this.ids()]));
  private readonly source = computed(() => this.sources.opened()?.[this.ids()]);
  private readonly video = computed(() => videoOf(this.sources.first()));
  private readonly trueGrid = resource({
    params: this.source,
    loader: ({ params }) => this.player.screen.gridOf(this.ids(), params),
  });
  private readonly grid = computed(() => this.trueGrid.value() ?? new FrameGrid(this.video()));

  protected readonly edits = computed(() => this.session.composition().clips[0].edits);
  protected readonly whole = computed(() => wholeRange(this.sources.first().media));
  protected readonly range = computed(() => this.edits().trim ?? this.whole());
  protected readonly frameUs = computed(() => frameUs(this.video()));
  protected readonly rules = computed<TrimRules>(() => ({
    bounds: this.whole(),
    shortestUs: this.frameUs(),
    snap: (us) => this.snap(us),
  }));
  protected readonly times = viewChild(TrimFields);
  protected readonly reversesLong = computed(() => this.edits().reverse && lengthUs(this.range()) > LONG_REVERSE_US);

  protected readonly cropping = signal(false);
  protected readonly crop = computed(() => shownCrop(this.edits()));
  protected readonly shownSize = computed(() => orientSize(displaySize(this.video()), editOrientation(this.edits())));
  /** A chosen shape holds until a turn or an undo gives the crop another. */
  protected readonly shape = linkedSignal<CropShape>(
    computed(() => (this.edits().crop ? shapeOf(this.crop(), this.shownSize()) : 'free')),
  );

  protected readonly picture = previewOf(
    computed(() => ({
      composition: this.session.composition(),
      sources: this.sources.opened(),
      steps: true,
      shownAs: this.cropping() ? { crop: null } : {},
    })),
  );
  protected readonly zoom = new Zoom(this.whole, this.frameUs, this.player.sourceUs);
  protected readonly frames = filmstripOf(() => {
    const source = this.source();
    return source && !(this.player.playing() && this.zoom.canZoomOut())
      ? { sourceId: this.ids(), source, range: this.zoom.view() }
      : null;
  });

  protected readonly speeds = SPEEDS;
  protected readonly audioModes: AudioMode[] = ['keep', 'mute', 'remove'];
  protected readonly icons = {
    addSharp,
    chevronBackSharp,
    chevronForwardSharp,
    removeSharp,
  };

  /** Shows a change; `session.settle` makes it a step. */
  private preview(change: Partial<Edits>): void {
    this.session.preview(singleClip(this.ids(), { ...this.edits(), ...change }));
  }

  protected change(change: Partial<Edits>): void {
    this.session.settle();
    this.preview(change);
    this.session.settle();
    if (change.reverse !== undefined)
      this.player.seekSource(change.reverse ? this.range().endUs : this.range().startUs);
  }

  protected previewCrop(shown: Rect): void {
    this.preview(withShownCrop(this.edits(), shown));
  }

  protected changeCrop(shown: Rect): void {
    this.change(withShownCrop(this.edits(), shown));
  }

  protected previewSpeed(event: RangeCustomEvent): void {
    this.preview(withSpeed(event.detail.value as number));
  }

  /** The picture follows the handle: to the first frame that is kept, or the last. */
  protected previewTrim(
    range: TimeRange,
    handle: Handle = range.startUs === this.range().startUs ? 'endUs' : 'startUs',
  ): void {
    this.preview({ trim: asTrim(range, this.whole()) });
    this.showFrame(handle === 'startUs' ? range.startUs : this.grid().step(range.endUs, -1));
  }

  protected stepHandle(handle: Handle, frames: number): void {
    this.placeHandle(handle, this.grid().step(this.range()[handle], frames));
  }

  protected handleToPlayhead(handle: Handle): void {
    const frame = this.grid().frameAt(this.player.sourceUs());
    this.placeHandle(handle, this.grid().timeOf(handle === 'startUs' ? frame : frame + 1));
  }

  protected stepPlayhead(frames: number): void {
    this.showFrame(this.grid().timeOf(this.grid().frameAt(this.player.sourceUs()) + frames));
  }

  protected scrubTo(us: number): void {
    this.player.seekSource(this.grid().timeOf(this.grid().frameAt(us)));
  }

  private placeHandle(handle: Handle, us: number): void {
    this.session.settle();
    this.previewTrim(moveHandle(this.range(), handle, us, this.rules()), handle);
    this.session.settle();
  }

  private showFrame(us: number): void {
    if (this.player.playing()) this.player.pause();
    this.scrubTo(us);
  }

  /** Sound that runs on long past the picture has no frames to snap to. */
  private snap(us: number): number {
    return us > this.video().endUs ? Math.round(us) : this.grid().snap(us);
  }
}
