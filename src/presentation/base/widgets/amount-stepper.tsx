import type { ReactElement } from 'react';
import type { Amount } from '@domain/amount/amount';
import { formatShortAmount } from '@domain/amount/format-amount';
import { stepQuantity } from '@domain/amount/step-quantity';
import { strings } from '@presentation/i18n/strings';
import { Stepper } from './stepper';

interface AmountStepperProps extends Amount {
  label: string;
  onChange: (quantity: number) => void;
}

/** A Stepper whose step suits the unit: one piece, 50 g, half a liter. */
export function AmountStepper({ quantity, unit, ...props }: AmountStepperProps): ReactElement {
  const valueText = formatShortAmount({ quantity, unit });
  return (
    <Stepper
      {...props}
      valueText={valueText || strings.common.unknownAmount}
      lowerValue={stepQuantity(quantity, unit, -1)}
      higherValue={stepQuantity(quantity, unit, 1)}
    />
  );
}
