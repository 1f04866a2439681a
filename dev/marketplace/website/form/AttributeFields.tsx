import { useState, type ComponentProps, type ReactElement } from 'react';

import { CATALOG, listCategorySizes, searchBrands, type AttributeName, type Option } from '../../data/catalog';
import { Dropdown } from './Dropdown';

export type Attributes = Record<AttributeName, Option | null>;

interface AttributeFieldsProps {
  attributes: Attributes;
  onChange: (attributes: Attributes) => void;
}

export function AttributeFields({ attributes, onChange }: AttributeFieldsProps): ReactElement {
  const [brandKeyword, setBrandKeyword] = useState('');

  function bindAttribute(name: AttributeName): Omit<ComponentProps<typeof Dropdown>, 'label' | 'options'> {
    // Each category has its own sizes.
    const size = name === 'category' ? null : attributes.size;
    return {
      name,
      selectedOption: attributes[name],
      onSelect: (option) => onChange({ ...attributes, size, [name]: option }),
    };
  }

  return (
    <>
      <Dropdown label="Category" options={CATALOG.categories} {...bindAttribute('category')} />
      {attributes.category && (
        <>
          <Dropdown label="Brand" options={searchBrands(brandKeyword)} {...bindAttribute('brand')}>
            <input
              type="search"
              aria-label="Search brands"
              value={brandKeyword}
              onChange={(event) => setBrandKeyword(event.target.value)}
            />
          </Dropdown>
          <Dropdown label="Size" options={listCategorySizes(attributes.category.id)} {...bindAttribute('size')} />
          <Dropdown label="Condition" options={CATALOG.conditions} {...bindAttribute('condition')} />
        </>
      )}
      <Dropdown label="Colour" options={CATALOG.colours} {...bindAttribute('colour')} />
    </>
  );
}
