import type { ExamMode } from '../../../../src/domain/examModes';
import { GRE_RUBRIC, SAT_RUBRIC } from './admissionRubrics';
import { IELTS_TASK_1_RUBRIC, IELTS_TASK_2_RUBRIC } from './ieltsRubrics';
import { CAMBRIDGE_RUBRIC, DUOLINGO_RUBRIC, PTE_RUBRIC } from './proficiencyRubrics';
import type { Rubric } from './rubric';
import { ACADEMIC_RUBRIC, COLLEGE_RUBRIC, GENERAL_RUBRIC } from './studyRubrics';
import {
  TOEFL_DISCUSSION_RUBRIC,
  TOEFL_EMAIL_RUBRIC,
  TOEFL_INDEPENDENT_RUBRIC,
  TOEFL_INTEGRATED_RUBRIC,
} from './toeflRubrics';

export const RUBRICS_BY_MODE: Record<ExamMode, Rubric> = {
  general: GENERAL_RUBRIC,
  academic: ACADEMIC_RUBRIC,
  college: COLLEGE_RUBRIC,
  ielts_t1: IELTS_TASK_1_RUBRIC,
  ielts_t2: IELTS_TASK_2_RUBRIC,
  toefl_email: TOEFL_EMAIL_RUBRIC,
  toefl_discussion: TOEFL_DISCUSSION_RUBRIC,
  toefl_ind: TOEFL_INDEPENDENT_RUBRIC,
  toefl_int: TOEFL_INTEGRATED_RUBRIC,
  cambridge: CAMBRIDGE_RUBRIC,
  pte: PTE_RUBRIC,
  duolingo: DUOLINGO_RUBRIC,
  gre: GRE_RUBRIC,
  sat: SAT_RUBRIC,
};
