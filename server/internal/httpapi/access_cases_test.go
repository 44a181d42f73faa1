package httpapi_test

import (
	"net/http"

	"github.com/google/uuid"

	"standfest/server/internal/apitest"
)

// accessCases is keyed by operation id, with a suffix for a variant that needs other rights.
var accessCases = map[string]struct {
	expected accessStatuses
	send     func(accessFixture) int
}{
	"getHealth": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Get("/healthz").Status
	}},
	"getReadiness": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Get("/readyz").Status
	}},
	"register": {allowAnyone(201), func(f accessFixture) int {
		return f.caller.Post("/auth/register", apitest.NewRegistration()).Status
	}},
	"login": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Post("/auth/login", object{"email": f.owner.Email, "password": apitest.Password}).Status
	}},
	"requestSignInCode": {allowAnyone(204), func(f accessFixture) int {
		return f.caller.Post("/auth/magic", object{"email": newEmail()}).Status
	}},
	"verifySignInCode": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Post("/auth/verify", object{"code": requestSignInCode(f.owner, newEmail()), "profile": newProfile}).Status
	}},
	"getSignInPage": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Get("/links/sign-in?code=7K2M9QX4T01Z").Status
	}},
	"getInvitationPage": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Get("/links/invitation?code=7K2M9QX4T01Z").Status
	}},
	"logout": {allowAccounts(204), func(f accessFixture) int {
		return f.caller.Post("/auth/logout", nil).Status
	}},
	"getProfile": {allowAccounts(200), func(f accessFixture) int {
		return f.caller.Get("/profile").Status
	}},
	"editProfile": {allowAccounts(200), func(f accessFixture) int {
		return f.caller.Patch("/profile", apitest.NewPush(object{"name": "Jana"})).Status
	}},
	"changePassword": {allowAccounts(204), func(f accessFixture) int {
		return changePassword(f.caller, object{"current_password": apitest.Password, "new_password": newPassword}).Status
	}},
	"verifyEmail": {allowAccounts(422), func(f accessFixture) int {
		return f.caller.Post("/profile/email-verification", object{"code": "7K2M9QX4T01Z"}).Status
	}},
	"requestDeletion": {allowAccounts(201), func(f accessFixture) int {
		return f.caller.Post("/deletion-requests", nil).Status
	}},
	"withdrawDeletion": {allowAccounts(204), func(f accessFixture) int {
		return f.caller.Send(http.MethodDelete, "/deletion-requests", nil).Status
	}},
	"getAccountStatus": {allowAnyone(200), func(f accessFixture) int {
		return f.caller.Get("/accounts/" + f.owner.UserID + "/status").Status
	}},
	"acceptInvitation": {allowAccounts(422), func(f accessFixture) int {
		return acceptInvitation(f.caller, "7K2M9QX4T01Z").Status
	}},
	"createSite": {allowAccounts(201), func(f accessFixture) int {
		return f.caller.Post("/sites", apitest.NewSite()).Status
	}},
	"editSite": {allowEditors(200), func(f accessFixture) int {
		return f.caller.Patch(f.sitePath, apitest.NewPush(object{"name": "Rathaus"})).Status
	}},
	"editSite_archived": {allowOwner(200), func(f accessFixture) int {
		return f.caller.Patch(f.sitePath, apitest.NewPush(object{"archived": true})).Status
	}},
	"transferOwnership": {allowOwner(204), func(f accessFixture) int {
		return f.caller.Send(http.MethodPut, f.sitePath+"/owner", object{"user_id": f.otherMember.UserID}).Status
	}},
	"inviteMember": {allowInviters(201), func(f accessFixture) int {
		return inviteAddress(f.caller, f.siteID, newEmail()).Status
	}},
	"changeMemberRole": {allowInviters(204), func(f accessFixture) int {
		return f.caller.Patch(f.sitePath+"/members/"+f.otherMember.UserID, object{"role": "site_manager"}).Status
	}},
	"removeMember": {allowInviters(204), func(f accessFixture) int {
		return f.caller.Send(http.MethodDelete, f.sitePath+"/members/"+f.otherMember.UserID, nil).Status
	}},
	"removeMember_self": {accessStatuses{401, 404, 404, 204, 204, 204, 403}, func(f accessFixture) int {
		return f.caller.Send(http.MethodDelete, f.sitePath+"/members/"+f.author.UserID, nil).Status
	}},
	"listInvitations": {allowInviters(200), func(f accessFixture) int {
		return f.caller.Get(f.sitePath + "/invitations").Status
	}},
	"revokeInvitation": {allowInviters(204), func(f accessFixture) int {
		return f.caller.Send(http.MethodDelete, f.createInvitation(), nil).Status
	}},
	"resendInvitation": {allowInviters(204), func(f accessFixture) int {
		return f.caller.Post(f.createInvitation()+"/resend", nil).Status
	}},
	"createScaffold": {allowMembers(201), func(f accessFixture) int {
		return f.caller.Post("/scaffolds", apitest.NewScaffold(f.siteID)).Status
	}},
	"editScaffold": {allowMembers(200), func(f accessFixture) int {
		return f.caller.Patch("/scaffolds/"+f.scaffoldID, apitest.NewPush(object{"label": "Giebel"})).Status
	}},
	"dismantleScaffold": {allowEditors(200), func(f accessFixture) int {
		return f.caller.Post("/scaffolds/"+f.scaffoldID+"/dismantling", apitest.NewPush(object{"dismantled_on": apitest.GetDate(0)})).Status
	}},
	"createInspection": {allowMembers(201), func(f accessFixture) int {
		return f.caller.Post("/inspections", apitest.NewDailyCheck(f.scaffoldID)).Status
	}},
	"createInspection_qualified": {accessStatuses{401, 404, 404, 403, 403, 201, 403}, func(f accessFixture) int {
		return f.caller.Post("/inspections", apitest.NewRelease(f.scaffoldID)).Status
	}},
	"createDefect": {allowMembers(201), func(f accessFixture) int {
		return f.caller.Post("/defects", apitest.NewRedDefect(f.scaffoldID, uuid.NewString())).Status
	}},
	"closeDefect": {allowMembers(200), func(f accessFixture) int {
		return f.caller.Post("/defects/"+f.defectID+"/closing", apitest.NewClosing()).Status
	}},
	"reportEvent": {allowMembers(201), func(f accessFixture) int {
		return f.caller.Post("/events", apitest.NewStormReport(f.siteID, []string{f.scaffoldID})).Status
	}},
	"uploadPhoto": {allowMembers(201), func(f accessFixture) int {
		return f.caller.UploadPhoto(f.defectID, f.photoID, apitest.NewJPEG(8, 8)).Status
	}},
	"getPhoto": {allowMembers(200), func(f accessFixture) int {
		return f.caller.Get("/photos/" + f.uploadOwnersPhoto()).Status
	}},
	"getPhoto_thumbnail": {allowMembers(200), func(f accessFixture) int {
		return f.caller.Get("/photos/" + f.uploadOwnersPhoto() + "?thumbnail=true").Status
	}},
	"pullChanges":        {allowMembers(200), accessFixture.getPullStatus},
	"openLiveConnection": {allowAccounts(101), accessFixture.getLiveStatus},
}
