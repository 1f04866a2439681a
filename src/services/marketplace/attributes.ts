import { CATEGORY_CODES, COLOUR_CODES, CONDITION_CODES, DEPARTMENT_CODES, type CodeTable } from './attributeCodes';
import { brandsSchema, catalogSchema, type AttributeOption } from './schemas';
import type { Session } from './session';
import { findSizeOptions } from './sizes';
import type { DraftAttribute, DraftFields } from './types';

/** The category comes first, because the website's form shows the others only once it is chosen. */
export const DRAFT_ATTRIBUTES: readonly DraftAttribute[] = ['category', 'brand', 'size', 'colour', 'condition'];

export interface ResolvedAttributes {
  options: Record<DraftAttribute, AttributeOption | undefined>;
  unfilledFields: DraftAttribute[];
}

/** A wrong attribute is worse than an empty one, so several candidates give no option. */
function selectOnlyOption<Option>(candidates: Option[]): Option | undefined {
  return candidates.length === 1 ? candidates[0] : undefined;
}

function matchesCode<Key extends string>(table: CodeTable<Key>, key: Key | null, code: string): boolean {
  return key !== null && table[key].includes(code);
}

/** Ignores case, accents, spaces and punctuation: "LEVIS" equals "Levi's". */
function normalizeBrand(brand: string): string {
  return brand
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\band\b|[^\p{L}\p{N}]/gu, '');
}

async function findBrandOptions(session: Session, brand: string | null): Promise<AttributeOption[]> {
  if (!brand?.trim()) return [];
  const query = new URLSearchParams({ keyword: brand.trim() });
  const { brands } = await session.readCached(`/brands?${query.toString()}`, brandsSchema);
  return brands.filter(({ title }) => normalizeBrand(title) === normalizeBrand(brand));
}

export async function resolveAttributes(session: Session, fields: DraftFields): Promise<ResolvedAttributes> {
  const [catalog, brands] = await Promise.all([
    session.readCached('/catalog', catalogSchema),
    findBrandOptions(session, fields.brand),
  ]);
  const category = selectOnlyOption(
    catalog.categories
      .filter(({ department }) => matchesCode(DEPARTMENT_CODES, fields.department, department))
      .filter(({ code }) => matchesCode(CATEGORY_CODES, fields.category, code)),
  );
  const sizeGroup = catalog.size_groups.find(({ id }) => id === category?.size_group_id);
  const sizes = sizeGroup && fields.size ? findSizeOptions(sizeGroup, fields.size) : [];
  const colours = catalog.colours.filter(({ code }) => matchesCode(COLOUR_CODES, fields.colour, code));
  const conditions = catalog.conditions.filter(({ code }) => matchesCode(CONDITION_CODES, fields.condition, code));

  const options = {
    category,
    brand: selectOnlyOption(brands),
    size: selectOnlyOption(sizes),
    colour: selectOnlyOption(colours),
    condition: selectOnlyOption(conditions),
  };
  const needsSize = category?.size_group_id !== null;
  const unfilledFields = DRAFT_ATTRIBUTES.filter((name) => !options[name] && (name !== 'size' || needsSize));
  return { options, unfilledFields };
}
