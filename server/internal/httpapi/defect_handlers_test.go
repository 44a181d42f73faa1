package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"standfest/server/api"
	"standfest/server/internal/apitest"
	"standfest/server/internal/domain"
)

func closeDefect(client *apitest.Client, defectID string, overrides ...object) api.Defect {
	client.T.Helper()
	return apitest.Decode[api.Defect](client.Post("/defects/"+defectID+"/closing", apitest.NewClosing(overrides...)).RequireStatus(http.StatusOK))
}

func newMarkedPhotos(pairCount int) (photos []object) {
	for range pairCount {
		original := apitest.NewPhotoDeclaration(object{"kind": "original"})
		photos = append(photos, apitest.NewPhotoDeclaration(object{"original_photo_id": original["client_id"]}), original)
	}
	return photos
}

func TestDefectRulesNameTheField(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	evidence := apitest.NewPhotoDeclaration()
	cases := map[string]struct {
		overrides    object
		path, reason string
	}{
		"red without photo":       {object{"photos": []object{}}, "photos", "required"},
		"yellow without due date": {object{"color": "yellow"}, "due_on", "required"},
		"red with due date":       {object{"due_on": apitest.GetDate(1)}, "due_on", "invalid"},
		"seven evidence photos":   {object{"photos": append(newMarkedPhotos(5), evidence, apitest.NewPhotoDeclaration())}, "photos", "too_long"},
		"proof photo":             {object{"photos": []object{evidence, apitest.NewPhotoDeclaration(object{"kind": "proof"})}}, "photos.1.kind", "invalid"},
		"one photo twice":         {object{"photos": []object{evidence, evidence}}, "photos.1.client_id", "invalid"},
		"unnamed original":        {object{"photos": []object{evidence, newMarkedPhotos(1)[1]}}, "photos.1.kind", "invalid"},
		"missing original":        {object{"photos": newMarkedPhotos(1)[:1]}, "photos.0.original_photo_id", "invalid"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			owner.On(t, owner.Server).Post("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString(), testCase.overrides)).
				RequireFieldError(testCase.path, testCase.reason)
		})
	}
	require.Empty(t, owner.Pull("").Defects)
}

func TestRedDefectBlocksBeforeItsPhotoArrives(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewRelease(scaffoldID))

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	require.Equal(t, api.ScaffoldStateBlocked, owner.PullScaffold(scaffoldID).State)
}

func TestYellowDefectKeepsTheRelease(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	owner.Create("/inspections", apitest.NewRelease(scaffoldID))

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, "", object{"color": "yellow", "due_on": apitest.GetDate(3), "photos": []object{}}))

	require.Equal(t, api.ScaffoldStateReleased, owner.PullScaffold(scaffoldID).State)
}

func TestDefectMayNameACheckThatNeverArrives(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	inspectionID := uuid.New()

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString(), object{"inspection_id": inspectionID}))

	require.Equal(t, inspectionID, owner.Pull("").Defects[0].InspectionID.MustGet())
}

func TestDefectKeepsSixMarkedPhotosWithTheirOriginalsInOrder(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	declarations := newMarkedPhotos(6)

	owner.Create("/defects", apitest.NewRedDefect(scaffoldID, "", object{"photos": declarations}))

	photos := owner.Pull("").Defects[0].Photos
	require.Len(t, photos, 12)
	for index, photo := range photos {
		require.Equal(t, declarations[index]["client_id"], photo.ID.String())
	}
	require.Equal(t, photos[1].ID, photos[0].OriginalPhotoID.MustGet())
}

func TestSecondClosingOnlyDeclaresItsProofPhoto(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	defectID := owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))
	first := closeDefect(owner, defectID, object{"closed_remark": "First"})

	second := closeDefect(owner, defectID, object{"closed_remark": "Second", "proof_photo": apitest.NewPhotoDeclaration(object{"kind": "proof"})})

	require.Equal(t, api.PhotoKindProof, second.Photos[1].Kind)
	second.Photos = second.Photos[:1]
	require.Equal(t, first, second)
}

func TestClosingRefusesAnEvidencePhoto(t *testing.T) {
	owner, _, scaffoldID := startSite(t)
	defectID := owner.Create("/defects", apitest.NewRedDefect(scaffoldID, uuid.NewString()))

	owner.Post("/defects/"+defectID+"/closing", apitest.NewClosing(object{"proof_photo": apitest.NewPhotoDeclaration()})).
		RequireFieldError("proof_photo.kind", domain.FieldInvalid)
}
