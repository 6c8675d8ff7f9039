import { inject, Injectable } from '@angular/core';
import { AlertController, LoadingController, ToastController } from '@ionic/angular';
import { failureOf } from '../../shared/model/failure';
import { describeFailure } from '../../shared/model/failure-message';

const NOTICEABLE_MS = 400;

/** Toasts and questions. Ionic shows their text as text, never as markup. */
@Injectable({ providedIn: 'root' })
export class Prompts {
  private readonly alerts = inject(AlertController);
  private readonly loaders = inject(LoadingController);
  private readonly toasts = inject(ToastController);

  async tell(message: string, header?: string): Promise<void> {
    const toast = await this.toasts.create({
      header,
      message,
      duration: header ? 6000 : 2500,
      position: 'top',
      swipeGesture: 'vertical',
    });
    await toast.present();
  }

  /** Runs an action, and shows what it returns or why it failed. Resolves to whether it worked. */
  async attempt(action: () => Promise<string | null | void>): Promise<boolean> {
    try {
      const message = await action();
      if (message) void this.tell(message);
      return true;
    } catch (error) {
      const { title, advice } = describeFailure(failureOf(error));
      void this.tell(advice, title);
      return false;
    }
  }

  /** Covers the screen with `message` if `work` takes long enough to be noticed. */
  async showWhile<T>(message: string, work: Promise<T>): Promise<T> {
    const ended = Promise.allSettled([work]);
    const timer = setTimeout(() => void this.cover(message, ended), NOTICEABLE_MS);
    return work.finally(() => clearTimeout(timer));
  }

  /** Asks before something that can't be undone or, with another `role`, before a harmless step. */
  async confirm(
    header: string,
    message: string,
    action: string,
    refusal = 'Cancel',
    role = 'destructive',
  ): Promise<boolean> {
    const buttons = [
      { text: refusal, role: 'cancel' },
      { text: action, role },
    ];
    const alert = await this.alerts.create({ header, message, buttons });
    await alert.present();
    return (await alert.onWillDismiss()).role === role;
  }

  private async cover(message: string, until: Promise<unknown>): Promise<void> {
    const loader = await this.loaders.create({ message, spinner: 'lines-sharp' });
    await loader.present();
    await until;
    await loader.dismiss();
  }
}
