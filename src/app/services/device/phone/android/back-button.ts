import { inject } from '@angular/core';
import { Router } from '@angular/router';
import { App } from '@capacitor/app';
import { NavController, Platform } from '@ionic/angular';

const START = '/home/tools';
/** Before Ionic's own step back, and after its closing of alerts. */
const PRIORITY = 1;

/** Back leads to Tools, and from there out of the app, which is left running so that a job goes on. */
export function handleBackButton(): void {
  const [navigation, router] = [inject(NavController), inject(Router)];
  inject(Platform).backButton.subscribeWithPriority(PRIORITY, async () => {
    if (router.url === START) await App.minimizeApp();
    else if (router.url.startsWith('/home/')) await navigation.navigateRoot(START);
    else await navigation.pop();
  });
}
