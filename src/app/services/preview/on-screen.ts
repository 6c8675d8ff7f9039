import {
  DestroyRef,
  effect,
  EffectCleanupRegisterFn,
  ElementRef,
  EnvironmentInjector,
  inject,
  signal,
} from '@angular/core';

/**
 * An effect that runs only while its page is the one that the user sees, and is cleaned up when the page is covered.
 * Ionic keeps covered pages alive but stops checking them, so a page's own effects would never learn of it.
 * Must be called while a page is made.
 */
export function whileOnScreen(action: (onCleanup: EffectCleanupRegisterFn) => void): void {
  const page = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  const visible = signal(false);
  page.addEventListener('ionViewWillEnter', () => visible.set(true));
  page.addEventListener('ionViewWillLeave', () => visible.set(false));
  const running = effect((onCleanup) => visible() && action(onCleanup), { injector: inject(EnvironmentInjector) });
  inject(DestroyRef).onDestroy(() => running.destroy());
}
