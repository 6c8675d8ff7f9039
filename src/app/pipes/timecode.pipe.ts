import { Pipe, PipeTransform } from '@angular/core';
import { formatTimecode } from '../shared/time/timecode';

@Pipe({ name: 'timecode' })
export class TimecodePipe implements PipeTransform {
  transform(us: number, precision?: 'seconds' | 'milliseconds'): string {
    return formatTimecode(us, precision);
  }
}
