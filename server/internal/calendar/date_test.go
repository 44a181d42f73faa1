package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"standfest/server/internal/calendar"
)

func TestAddMonthsClampsToTheEndOfTheMonth(t *testing.T) {
	for start, expected := range map[calendar.Date]calendar.Date{
		"2027-01-11": "2027-07-11",
		"2026-08-31": "2027-02-28",
		"2027-08-31": "2028-02-29",
		"2027-12-31": "2028-06-30",
	} {
		require.Equal(t, expected, start.AddMonths(6))
	}
}

func TestParseDateRefusesWhatIsNoDay(t *testing.T) {
	for _, text := range []string{"", "2027-02-29", "2027-1-5", "11.01.2027", "0000-01-01", "9999-12-31", "2027-01-11T00:00:00Z"} {
		_, err := calendar.ParseDate(text)
		require.Error(t, err, text)
	}
}

func FuzzParseDate(f *testing.F) {
	for _, seed := range []string{"2027-01-11", "2028-02-29", "2999-12-31", "1900-01-01", "2027-13-01", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		date, err := calendar.ParseDate(text)
		if err != nil {
			return
		}
		require.Equal(t, date, date.AddMonths(0), "an accepted date is in canonical form")
		require.Greater(t, date.AddMonths(6), date)
	})
}

func FuzzParseInstant(f *testing.F) {
	for _, seed := range []string{"2027-01-11T06:00:00Z", "2027-01-11T06:00:00.123+01:00", "2027-01-11T23:59:60Z", ""} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		instant, err := calendar.ParseInstant(text)
		if err != nil {
			return
		}
		var bound time.Time
		require.NoError(t, bound.UnmarshalText([]byte(text)), "what validation accepts, binding accepts")
		require.True(t, bound.Equal(instant))
	})
}
