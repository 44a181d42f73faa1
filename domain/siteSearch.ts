import type { ScaffoldOverview, SiteOverview } from './overview';
import { sortScaffolds } from './siteSummary';

export interface ScaffoldMatch {
  overview: ScaffoldOverview;
  site: SiteOverview['site'];
}

/** "Müller" is typed as "muller" and as "mueller", so each text is compared in both spellings. */
interface Spellings {
  stripped: string;
  expanded: string;
}

const COMBINING_MARKS = /[\u0300-\u036f]/g;

function getSpellings(...texts: (string | null)[]): Spellings {
  const decomposed = texts.join(' ').toLowerCase().normalize('NFD').replace(/ß/g, 'ss');
  return {
    stripped: decomposed.replace(COMBINING_MARKS, ''),
    expanded: decomposed.replace(/([aou])\u0308/g, '$1e').replace(COMBINING_MARKS, ''),
  };
}

/** Punctuation separates terms, so that "Schulstr. 12" finds "Schulstraße 12". */
function parseTerms(query: string): Spellings[] {
  return query
    .split(/[\s.,;-]+/)
    .filter(Boolean)
    .map((term) => getSpellings(term));
}

function containsTerm(text: Spellings, term: Spellings): boolean {
  return text.stripped.includes(term.stripped) || text.expanded.includes(term.expanded);
}

function getSiteSpellings({ site }: SiteOverview): Spellings {
  return getSpellings(site.name, site.address);
}

function getScaffoldSpellings({ scaffold }: ScaffoldOverview): Spellings {
  return getSpellings(scaffold.label, scaffold.location_text, scaffold.erector);
}

/** An empty `query` matches every site. */
export function filterSites(sites: SiteOverview[], query: string): SiteOverview[] {
  const terms = parseTerms(query);
  return sites.filter((site) => terms.every((term) => containsTerm(getSiteSpellings(site), term)));
}

/** An empty `query` matches every scaffold. */
export function filterScaffolds(scaffolds: ScaffoldOverview[], query: string): ScaffoldOverview[] {
  const terms = parseTerms(query);
  return scaffolds.filter((overview) =>
    terms.every((term) => containsTerm(getScaffoldSpellings(overview), term)),
  );
}

/** A term may name the site, as in "rathaus north", but at least one must match the scaffold itself. */
export function searchScaffolds(sites: SiteOverview[], query: string): ScaffoldMatch[] {
  const terms = parseTerms(query);
  if (terms.length === 0) return [];
  return sites.flatMap((siteOverview) => {
    const siteText = getSiteSpellings(siteOverview);
    const requiredTerms = terms.filter((term) => !containsTerm(siteText, term));
    return sortScaffolds(siteOverview.scaffolds)
      .filter((overview) => {
        const text = getScaffoldSpellings(overview);
        const isMatch = (term: Spellings) => containsTerm(text, term);
        return requiredTerms.every(isMatch) && terms.some(isMatch);
      })
      .map((overview) => ({ overview, site: siteOverview.site }));
  });
}
