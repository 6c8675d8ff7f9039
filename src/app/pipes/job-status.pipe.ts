import { Pipe, PipeTransform } from '@angular/core';
import { JobStatus } from '../shared/model/records';

const LABELS: Record<JobStatus, string> = {
  queued: 'Waiting for its turn',
  running: 'Exporting',
  succeeded: 'Done',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

@Pipe({ name: 'jobStatus' })
export class JobStatusPipe implements PipeTransform {
  transform(status: JobStatus): string {
    return LABELS[status];
  }
}
