package domain

import (
	"slices"
	"time"

	"standfest/server/api"
	"standfest/server/internal/calendar"
)

const (
	minDailyAnswers   = 8
	maxDailyAnswers   = 12
	maxDeadlineMonths = 6
)

// ValidateNewInspection checks what the schema cannot express.
func ValidateNewInspection(inspection api.NewInspection, now time.Time) error {
	fields := FieldErrors{}
	addDuplicateErrors(fields, "answers.%d.key", inspection.Answers, func(answer api.Answer) string { return answer.Key })
	hasNo := hasAnswer(inspection.Answers, api.AnswerValueNo)
	fields.AddIf(!hasNo && !hasAnswer(inspection.Answers, api.AnswerValueYes), "answers", FieldInvalid)
	if inspection.Kind == api.InspectionKindDaily {
		addDailyCheckErrors(fields, inspection, hasNo)
	} else {
		addQualifiedInspectionErrors(fields, inspection, hasNo, now)
	}
	return fields.Err()
}

func addDailyCheckErrors(fields FieldErrors, check api.NewInspection, hasNo bool) {
	expectedResult := api.InspectionResultOk
	if hasNo {
		expectedResult = api.InspectionResultDefects
	}
	fields.AddIf(len(check.Answers) < minDailyAnswers, "answers", FieldTooShort)
	fields.AddIf(len(check.Answers) > maxDailyAnswers, "answers", FieldTooLong)
	fields.AddIf(check.Result != expectedResult, "result", FieldInvalid)
	fields.AddIf(check.Reason.GetOrEmpty() != "", "reason", FieldInvalid)
	fields.AddIf(check.NextDeadline.GetOrEmpty() != "", "next_deadline", FieldInvalid)
	fields.AddIf(len(check.AcknowledgedBlockIds) > 0, "acknowledged_block_ids", FieldInvalid)
}

func addQualifiedInspectionErrors(fields FieldErrors, inspection api.NewInspection, hasNo bool, now time.Time) {
	result, deadline := inspection.Result, inspection.NextDeadline.GetOrEmpty()
	fields.AddIf(inspection.Reason.GetOrEmpty() == "", "reason", FieldRequired)
	fields.AddIf(inspection.SignatureName.GetOrEmpty() == "", "signature_name", FieldRequired)
	fields.AddIf(result == api.InspectionResultReleased && hasNo, "result", FieldInvalid)
	needsRemarks := result == api.InspectionResultConditional || result == api.InspectionResultNotReleased
	fields.AddIf(needsRemarks && inspection.Remarks.GetOrEmpty() == "", "remarks", FieldRequired)

	if !IsRelease(result) {
		fields.AddIf(result != api.InspectionResultNotReleased, "result", FieldInvalid)
		fields.AddIf(deadline != "", "next_deadline", FieldInvalid)
		return
	}
	latestDeadline := inspection.PerformedOn.AddMonths(maxDeadlineMonths)
	fields.AddIf(deadline == "", "next_deadline", FieldRequired)
	fields.AddIf(deadline < inspection.PerformedOn || deadline > latestDeadline, "next_deadline", FieldOutOfRange)
	fields.AddIf(inspection.PerformedOn > calendar.DateOf(now.AddDate(0, 0, 1)), "performed_on", FieldOutOfRange)
}

func hasAnswer(answers []api.Answer, value api.AnswerValue) bool {
	return slices.ContainsFunc(answers, func(answer api.Answer) bool { return answer.Value == value })
}
