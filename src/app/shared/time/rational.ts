export interface Rational {
  readonly num: number;
  readonly den: number;
}

export const valueOf = ({ num, den }: Rational): number => num / den;
