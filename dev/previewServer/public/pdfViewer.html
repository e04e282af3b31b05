<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>PDF viewer</title>
    <style>
      html {
        scrollbar-width: none;
      }
      body {
        margin: 0;
      }
      canvas {
        display: block;
        width: 100%;
        margin-bottom: 10px;
        background: #fff;
      }
    </style>
  </head>
  <body>
    <script type="module">
      import { getDocument, GlobalWorkerOptions } from '/pdfjs/pdf.min.mjs';

      GlobalWorkerOptions.workerSrc = '/pdfjs/pdf.worker.min.mjs';
      const fileUrl = new URLSearchParams(location.search).get('file');
      const pdf = await getDocument(fileUrl).promise.catch(error => {
        parent.postMessage({ pdfError: error.message }, location.origin);
        throw error;
      });

      function observeVisibility(element, rootMargin, onVisible) {
        new IntersectionObserver(
          (entries, observer) =>
            entries.at(-1).isIntersecting && onVisible(observer),
          { root: document, rootMargin },
        ).observe(element);
      }

      for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
        const page = await pdf.getPage(pageNumber);
        // A canvas of twice the displayed width scales down without aliasing.
        const scale = (2 * innerWidth) / page.getViewport({ scale: 1 }).width;
        const viewport = page.getViewport({ scale });
        const canvas = document.createElement('canvas');
        canvas.width = viewport.width;
        canvas.height = viewport.height;
        document.body.append(canvas);
        observeVisibility(canvas, '100%', async observer => {
          observer.disconnect();
          await page.render({
            canvasContext: canvas.getContext('2d'),
            viewport,
          }).promise;
          canvas.dataset.rendered = 'true';
        });
        observeVisibility(canvas, '-40% 0px -60%', () =>
          parent.postMessage({ pageNumber }, location.origin),
        );
      }
    </script>
  </body>
</html>
