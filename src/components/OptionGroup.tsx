import type {LucideIcon} from 'lucide-react-native';
import styled from 'styled-components/native';

import {color} from '@/constants/color';
import {radius} from '@/constants/layout';

import {AppText} from './AppText';
import {FormField, type FormFieldProps} from './FormField';
import {Row} from './Stack';
import {Touchable} from './Touchable';

interface OptionGroupProps<Value> extends FormFieldProps {
  options: {value: Value; label: string; icon: LucideIcon}[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A form field for one choice out of a few, such as a category. */
export function OptionGroup<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionGroupProps<Value>) {
  return (
    <FormField {...fieldProps}>
      <Row role="radiogroup" aria-label={fieldProps.label} $gap={8} $canWrap>
        {options.map(({icon: Icon, ...option}) => {
          const isSelected = option.value === value;
          const colorName = isSelected ? 'brand' : 'textPrimary';
          return (
            <Option
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              $isSelected={isSelected}
              onPress={() => onChange(option.value)}>
              <Icon size={18} color={color[colorName]} />
              <AppText variant="bodySmall" colorName={colorName}>
                {option.label}
              </AppText>
            </Option>
          );
        })}
      </Row>
    </FormField>
  );
}

const Option = styled(Touchable)<{$isSelected: boolean}>`
  min-height: 48px;
  padding: 0 14px;
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border: 1px solid
    ${({$isSelected}) => ($isSelected ? color.brand : color.outline)};
  border-radius: ${radius.control}px;
  background-color: ${({$isSelected}) => ($isSelected ? color.brandTint : color.surface)};
`;
