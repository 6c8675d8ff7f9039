import { Component, input } from '@angular/core';
import { PageHeader } from '../../shared/ui/page-header';

@Component({
  selector: 'app-home-header',
  imports: [PageHeader],
  template: '<app-page-header [heading]="heading()" [back]="null" />',
})
export class HomeHeader {
  readonly heading = input.required<string>();
}
