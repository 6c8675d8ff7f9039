import { inject, Injectable } from '@angular/core';
import { AlertController, ToastController } from '@ionic/angular';
import { failureOf } from '../../shared/model/failure';
import { describeFailure } from '../../shared/model/failure-message';

/** Toasts and questions. Ionic shows their text as text, never as markup. */
@Injectable({ providedIn: 'root' })
export class Prompts {
  private readonly alerts = inject(AlertController);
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

  /** Asks before something that can't be undone. */
  async confirm(header: string, message: string, action: string, refusal = 'Cancel'): Promise<boolean> {
    const buttons = [
      { text: refusal, role: 'cancel' },
      { text: action, role: 'destructive' },
    ];
    const alert = await this.alerts.create({ header, message, buttons });
    await alert.present();
    return (await alert.onWillDismiss()).role === 'destructive';
  }
}
