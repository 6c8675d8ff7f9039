import { Pipe, PipeTransform } from '@angular/core';
import { mediaFacts } from '../shared/formats/media-facts';

@Pipe({ name: 'mediaFacts' })
export class MediaFactsPipe implements PipeTransform {
  readonly transform = mediaFacts;
}
