import { ElementRef, inject, Signal } from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { fromEvent, map, merge } from 'rxjs';

/**
 * Whether the page is the one that the user sees. Ionic keeps covered pages alive, and they must not go on decoding.
 * Must be called while a page is made.
 */
export function onScreen(): Signal<boolean> {
  const page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const becomes = (event: string, value: boolean) => fromEvent(page, event).pipe(map(() => value));
  return toSignal(merge(becomes('ionViewWillEnter', true), becomes('ionViewWillLeave', false)), { initialValue: true });
}
