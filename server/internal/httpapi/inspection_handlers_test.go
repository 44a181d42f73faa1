package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func createInspection(client *apitest.Client, body object) api.Inspection {
	client.T.Helper()
	return apitest.Decode[api.Inspection](client.Post("/inspections", body).RequireStatus(http.StatusCreated))
}

func newRefusal(scaffoldID string, overrides ...object) object {
	refusal := object{"result": "not_released", "next_deadline": nil, "remarks": "Anchors missing"}
	return apitest.NewRelease(scaffoldID, append([]object{refusal}, overrides...)...)
}

func TestInspectionRulesNameTheField(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	daily := func(overrides object) object { return apitest.NewDailyCheck(scaffoldID, overrides) }
	release := func(overrides object) object { return apitest.NewRelease(scaffoldID, overrides) }
	cases := map[string]struct {
		body         object
		path, reason string
	}{
		"only n/a":                    {daily(object{"answers": apitest.NewAnswers(10, "na")}), "answers", "invalid"},
		"seven daily answers":         {daily(object{"answers": apitest.NewAnswers(7, "yes")}), "answers", "too_short"},
		"thirteen daily answers":      {daily(object{"answers": apitest.NewAnswers(13, "yes")}), "answers", "too_long"},
		"duplicate key":               {daily(object{"answers": append(apitest.NewAnswers(9, "yes"), apitest.NewAnswers(1, "yes")...)}), "answers.9.key", "invalid"},
		"ok despite a no":             {daily(object{"answers": apitest.NewAnswers(10, "no")}), "result", "invalid"},
		"daily check that releases":   {daily(object{"result": "released"}), "result", "invalid"},
		"daily check with deadline":   {daily(object{"next_deadline": apitest.GetDate(7)}), "next_deadline", "invalid"},
		"daily check with reason":     {daily(object{"reason": "initial"}), "reason", "invalid"},
		"daily acknowledgement":       {daily(object{"acknowledged_block_ids": []string{uuid.NewString()}}), "acknowledged_block_ids", "invalid"},
		"qualified with daily result": {release(object{"result": "ok"}), "result", "invalid"},
		"release despite a no":        {release(object{"answers": apitest.NewAnswers(10, "no")}), "result", "invalid"},
		"no reason":                   {release(object{"reason": nil}), "reason", "required"},
		"blank signature":             {release(object{"signature_name": "  "}), "signature_name", "required"},
		"conditions missing":          {release(object{"result": "conditional"}), "remarks", "required"},
		"no deadline":                 {release(object{"next_deadline": nil}), "next_deadline", "required"},
		"deadline in the past":        {release(object{"next_deadline": apitest.GetDate(-2)}), "next_deadline", "out_of_range"},
		"deadline past six months":    {release(object{"performed_on": "2025-08-31", "next_deadline": "2026-03-01"}), "next_deadline", "out_of_range"},
		"release dated ahead":         {release(object{"performed_on": apitest.GetDate(3)}), "performed_on", "out_of_range"},
		"refusal without remark":      {newRefusal(scaffoldID, object{"remarks": nil}), "remarks", "required"},
		"refusal with deadline":       {newRefusal(scaffoldID, object{"next_deadline": apitest.GetDate(7)}), "next_deadline", "invalid"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			owner.On(t, owner.Server).Post("/inspections", testCase.body).RequireFieldError(testCase.path, testCase.reason)
		})
	}
	require.Empty(t, owner.Pull("").Inspections)
}

func TestInspectionKeepsTheInspectorsNameAsItWas(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	expected := createInspection(owner, apitest.NewDailyCheck(scaffoldID))

	owner.Patch("/profile", apitest.NewPush(object{"name": "Renamed", "company": "Renamed"})).RequireStatus(http.StatusOK)

	require.Equal(t, "Jörg Weiß", expected.InspectorName)
	require.Equal(t, []api.Inspection{expected}, owner.Pull("").Inspections)
}

func TestLatestPerformedAtDecidesWhateverTheOrderOfArrival(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	owner.Create("/inspections", newRefusal(scaffoldID))

	owner.Create("/inspections", apitest.NewRelease(scaffoldID, object{"performed_at": time.Now().Add(-time.Hour)}))

	require.Equal(t, api.ScaffoldStateErectedNotReleased, owner.PullScaffold(scaffoldID).State)
}

func TestInspectionIsStoredLaterThanTheOneItsAuthorKnew(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	release := createInspection(owner, apitest.NewRelease(scaffoldID))

	refusal := createInspection(owner.At(time.Now().Add(-time.Hour)), newRefusal(scaffoldID, object{"previous_inspection_id": release.ID}))

	require.True(t, refusal.PerformedAt.After(release.PerformedAt))
	require.Equal(t, api.ScaffoldStateErectedNotReleased, owner.PullScaffold(scaffoldID).State)
}

func TestAcknowledgingAnOpenRedDefectIsRefused(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	defectID := owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	owner.Post("/inspections", apitest.NewRelease(scaffoldID, object{"acknowledged_block_ids": []string{defectID}})).
		RequireError(http.StatusConflict, domain.CodeRedDefectOpen)
}

func TestDeviceClockIsCorrected(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	serverTime := time.Now().UTC().Truncate(time.Second)
	cases := map[string]struct{ deviceOffset, expectedOffset time.Duration }{
		"a clock 5 minutes slow is trusted": {-5 * time.Minute, -6 * time.Minute},
		"a clock 6 minutes slow is shifted": {-6 * time.Minute, -time.Minute},
		"a clock a year fast is shifted":    {365 * 24 * time.Hour, -time.Minute},
		"a clock 4 minutes fast is capped":  {4 * time.Minute, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			deviceTime := serverTime.Add(testCase.deviceOffset)
			device := owner.On(t, owner.Server).At(serverTime).WithHeader("X-Device-Time", deviceTime.Format(time.RFC3339))

			check := createInspection(device, apitest.NewDailyCheck(scaffoldID, object{"performed_at": deviceTime.Add(-time.Minute)}))

			require.Equal(t, serverTime.Add(testCase.expectedOffset), check.PerformedAt)
		})
	}
}
