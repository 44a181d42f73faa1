package photo

import (
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"runtime/debug"

	"golang.org/x/image/draw"

	"standfest/server/internal/domain"
)

const (
	thumbnailEdge    = 320
	thumbnailQuality = 75
	// decodeBudgetBytes is shared by concurrent decodes: two photos from the app, or one larger image alone.
	decodeBudgetBytes = 18 << 20
	// maxDecodeBytes fits a sequential colour image at the pixel limit.
	maxDecodeBytes = 3 * maxPixelCount
)

// OpenThumbnail returns a photo's thumbnail, which it creates on first use. The caller closes it.
func (s *Storage) OpenThumbnail(ctx context.Context, objectKey string) (*os.File, error) {
	path := s.getPath(objectKey) + thumbnailSuffix
	file, err := os.Open(path)
	if !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	thumbnail, err := s.renderThumbnail(ctx, objectKey)
	if err != nil {
		return nil, fmt.Errorf("render thumbnail of %s: %w", objectKey, err)
	}
	err = s.writeAtomically(func(output io.Writer) (string, error) {
		return path, jpeg.Encode(output, thumbnail, &jpeg.Options{Quality: thumbnailQuality})
	})
	if err != nil {
		return nil, fmt.Errorf("save thumbnail of %s: %w", objectKey, err)
	}
	return os.Open(path)
}

func (s *Storage) renderThumbnail(ctx context.Context, objectKey string) (image.Image, error) {
	file, err := s.Open(objectKey)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	decodeBytes, err := estimateDecodeBytes(file)
	if err != nil {
		return nil, err
	}
	if decodeBytes > maxDecodeBytes {
		return nil, domain.Errorf(domain.CodeImageTooLarge, "decoding needs more than %d bytes; request the photo without thumbnail", maxDecodeBytes)
	}
	weight := min(decodeBytes, decodeBudgetBytes)
	if err := s.decodeBudget.Acquire(ctx, weight); err != nil {
		return nil, err
	}
	defer s.decodeBudget.Release(weight)
	if decodeBytes > decodeBudgetBytes {
		// Otherwise the next large image would be decoded beside this one's garbage.
		defer debug.FreeOSMemory()
	}
	return decodeAndScale(file)
}

func decodeAndScale(file io.Reader) (image.Image, error) {
	source, err := jpeg.Decode(file)
	if err != nil {
		return nil, domain.Errorf(domain.CodeInvalidImage, "the stored image cannot be decoded")
	}
	// Two bilinear steps average 16 samples a pixel, without the kernel scalers' buffer that grows with the source.
	return scaleDown(scaleDown(source, 2*thumbnailEdge), thumbnailEdge), nil
}

func scaleDown(source image.Image, maxEdge int) image.Image {
	size := source.Bounds().Size()
	longestEdge := max(size.X, size.Y)
	if longestEdge <= maxEdge {
		return source
	}
	target := image.NewRGBA(image.Rect(0, 0, max(size.X*maxEdge/longestEdge, 1), max(size.Y*maxEdge/longestEdge, 1)))
	draw.ApproxBiLinear.Scale(target, target.Bounds(), source, source.Bounds(), draw.Src, nil)
	return target
}
