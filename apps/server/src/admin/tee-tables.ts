import {
  computeTotalDistance,
  computeTotalPar,
  type Course,
  type HoleField,
  type TeeRating,
} from '@golf/domain/courses';
import { capitalize, chunk } from 'es-toolkit';

interface TableRow {
  label: string;
  /** `previousValue` is the library's value where a correction changes it. */
  cells: { value: number | null; previousValue?: number | null }[];
  total: number | null;
}

interface TeeTable {
  name: string;
  ratings: string[];
  nines: { firstHoleNumber: number; rows: TableRow[] }[];
}

function formatRating(label: string, rating: TeeRating | null): string[] {
  return rating ? [`${label} ${rating.courseRating.toFixed(1)} / ${rating.slopeRating}`] : [];
}

/** Arranges `course` as it is printed on a scorecard, marking its differences from `correctedCourse`. */
export function buildTeeTables(course: Course, correctedCourse: Course | undefined): TeeTable[] {
  return course.teeSets.map(({ id, name, holes, rating, frontNineRating, backNineRating }) => {
    const previousHoles = correctedCourse?.teeSets.find((teeSet) => teeSet.id === id)?.holes;
    const nines = chunk(holes, 9).map((nineHoles, nineIndex) => {
      function buildRow(label: string, field: HoleField, total: number | null): TableRow {
        const cells = nineHoles.map((hole, index) => {
          const previousValue = previousHoles?.[nineIndex * 9 + index]?.[field];
          return previousValue === hole[field]
            ? { value: hole[field] }
            : { value: hole[field], previousValue };
        });
        return { label, cells, total };
      }
      const rows = [
        buildRow(capitalize(course.distanceUnit), 'distance', computeTotalDistance(nineHoles)),
        buildRow('Par', 'par', computeTotalPar(nineHoles)),
        buildRow('Index', 'strokeIndex', null),
      ];
      return { firstHoleNumber: nineIndex * 9 + 1, rows };
    });
    const ratings = [
      ...formatRating('Rated', rating),
      ...formatRating('Front', frontNineRating),
      ...formatRating('Back', backNineRating),
    ];
    return { name, ratings, nines };
  });
}
